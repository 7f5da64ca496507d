import { expect } from '@playwright/test';
import {
  enterAverageWatts,
  findText,
  pairSensors,
  pressButton,
  pressSimulatorButtons,
  startWorkout,
  test,
} from './fixtures';

const LAYOUT_FRAME_COUNT = 10;

/** Each height includes the 44 points of the simulator bar. */
const WINDOW_SIZES = [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 360, height: 304 },
  { width: 1180, height: 820 },
];

/** Returns each visible text that is truncated, or extends past an ancestor or the window. */
function listClippedTexts(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const inner = element.getBoundingClientRect();
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          const outer = ancestor.getBoundingClientRect();
          const overflow = Math.max(
            outer.left - inner.left,
            inner.right - outer.right,
            outer.top - inner.top,
            inner.bottom - outer.bottom,
          );
          if (outer.width > 0 && overflow > 1) return true;
        }
        return element.scrollWidth > element.clientWidth;
      })
      .map((element) => element.textContent),
  );
}

function listSmallControls(page) {
  return page
    .locator('[role="button"], [role="radio"], [role="switch"], input')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
        .map((element) => element.ariaLabel ?? element.textContent),
    );
}

/** Waits for the renders that follow `onLayout`, so that no assertion sees the previous layout. */
async function resizeWindow(page, size) {
  await page.setViewportSize(size);
  for (let frame = 0; frame < LAYOUT_FRAME_COUNT; frame += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Opens Live with four-digit watts, an hour on the clock, a banner and the music bar. */
async function openLiveWithLongestValues(page) {
  await pairSensors(page, /430000002/, /Chest strap/);
  await enterAverageWatts(page, '250');
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Music controls' }).click();
  await pressButton(page, 'Back');
  await startWorkout(page);
  await pressButton(page, 'Target zone 1');
  await pressSimulatorButtons(page, 'Athlete: Sprint', 'Skip: 60 min');
  await expect(findText(page, /^1:00:\d\d$/)).toBeVisible();
  await pressSimulatorButtons(page, 'Bluetooth: Drop strap');
  await expect(findText(page, /^Reconnecting to your heart-rate sensor/)).toBeVisible();
}

async function expectNoneAtAnySize(page, listViolations) {
  for (const size of WINDOW_SIZES) {
    await resizeWindow(page, size);

    await expect.poll(() => listViolations(page), `${size.width}×${size.height}`).toEqual([]);
  }
}

test('Live clips no text in any window', async ({ page }) => {
  await openLiveWithLongestValues(page);

  await expectNoneAtAnySize(page, listClippedTexts);
});

test('Live has no control under 44 points in any window', async ({ page }) => {
  await openLiveWithLongestValues(page);

  await expectNoneAtAnySize(page, listSmallControls);
});

for (const entryButton of [
  /Set your zones/,
  /^Heart rate/,
  /^History/,
  /^Settings/,
  /^Last workout/,
]) {
  test(`the screen behind ${entryButton} has no control under 44 points`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await pressSimulatorButtons(page, 'Phone: Load sample history');
    await expect(findText(page, /45:00$/)).toBeVisible();

    await pressButton(page, entryButton);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();

    await expect.poll(() => listSmallControls(page)).toEqual([]);
  });
}
