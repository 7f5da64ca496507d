import { test as baseTest, expect, type Page } from '@playwright/test';

/** Opens the app as a fresh install, and fails the test on any console error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto('/');
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function pressSimulatorButtons(page: Page, ...names: string[]) {
  await pressButton(page, /^simulator$/i);
  for (const name of names) await pressButton(page, name);
  await pressButton(page, /^simulator$/i);
}

/** Starts and ends on Home. */
export async function pairSensors(page: Page, ...names: RegExp[]) {
  await pressButton(page, /^Heart rate/);
  for (const name of names) {
    await pressButton(page, name);
    await expect(page.getByRole('button', { name })).toContainText('Connected');
  }
  await pressButton(page, 'Back');
}

/** Starts and ends on Home. */
export async function enterAverageWatts(page: Page, text: string) {
  await pressButton(page, /Set your zones/);
  await pressButton(page, /Enter an earlier result/);
  await page.getByLabel('Average watts').fill(text);
  await pressButton(page, 'Save zones');
  await pressButton(page, 'Back');
}

export async function startWorkout(page: Page) {
  await pressButton(page, /^Start (ride|row|ski|now)$/);
  await expect(findText(page, 'Recording')).toBeVisible();
}
