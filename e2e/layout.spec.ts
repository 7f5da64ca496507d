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

test('Live fits each window with four-digit watts, an hour on the clock and a banner', async ({
  page,
}) => {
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

  for (const size of WINDOW_SIZES) {
    await page.setViewportSize(size);

    await expect
      .poll(
        async () => [...(await listClippedTexts(page)), ...(await listSmallControls(page))],
        `${size.width}×${size.height}`,
      )
      .toEqual([]);
  }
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

    await pressButton(page, entryButton);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();

    await expect.poll(() => listSmallControls(page)).toEqual([]);
  });
}
