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

test('a finished ride is in History after a reload', async ({ page }) => {
  await pairSensors(page, /430000001/, /Chest strap/);
  await enterAverageWatts(page, '250');
  await pressSimulatorButtons(page, 'Athlete: 200 W');

  await startWorkout(page);
  await pressSimulatorButtons(page, 'Skip: 5 min');
  await expect(findText(page, /^5:\d\d$/)).toBeVisible();
  await pressButton(page, 'Finish');
  await expect(findText(page, 'Time in zone')).toBeVisible();
  await page.reload();
  await pressButton(page, 'History');

  await expect(
    page.getByRole('button', { name: /^Bike .* 5:\d\d 200 W Most time in zone 3/ }),
  ).toBeVisible();
});

test('a reload during a workout recovers it', async ({ page }) => {
  await pairSensors(page, /430000002/);
  await startWorkout(page);
  await pressSimulatorButtons(page, 'Skip: 5 min');
  await expect(findText(page, /^5:\d\d$/)).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Last workout .* 5:\d\d/ })).toBeVisible();
});

test('a 20-minute test sets the threshold', async ({ page }) => {
  await pairSensors(page, /430000003/);
  await pressSimulatorButtons(page, 'Athlete: 200 W');
  await pressButton(page, /Set your zones/);
  await pressButton(page, /^20-minute test/);

  await startWorkout(page);
  await pressSimulatorButtons(page, 'Skip: 20 min');
  await expect(findText(page, 'Threshold saved')).toBeVisible();
  await pressButton(page, 'Finish');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Ski threshold 190 W/i })).toBeVisible();
});

test('a swipe forgets a sensor', async ({ page }) => {
  await pairSensors(page, /Chest strap/);
  await pressButton(page, /^Heart rate/);
  const { x, y } = await page.getByRole('button', { name: /Chest strap/ }).boundingBox();

  await page.mouse.move(x + 220, y + 8);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 8, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Forget');

  await expect(page.getByRole('button', { name: /Chest strap/ })).toContainText('tap to pair');
});
