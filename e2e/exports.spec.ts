import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { findText, pressButton, pressSimulatorButtons, test } from './fixtures';

async function downloadExport(page, buttonName) {
  await pressSimulatorButtons(page, 'Phone: Load sample history');
  await expect(findText(page, /45:00$/)).toBeVisible();
  await pressButton(page, /^Last workout/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test('Export FIT downloads a FIT file', async ({ page }) => {
  const { name, bytes } = await downloadExport(page, 'Export FIT');

  expect(name).toMatch(/^workout-\d{8}-\d{4}\.fit$/);
  expect(bytes.toString('ascii', 8, 12)).toBe('.FIT');
});

for (const deviceScaleFactor of [1, 2.625]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('Share picture downloads a PNG of 1080×1350', async ({ page }) => {
      const { bytes } = await downloadExport(page, 'Share picture');

      expect([
        bytes.toString('ascii', 1, 4),
        bytes.readUInt32BE(16),
        bytes.readUInt32BE(20),
      ]).toEqual(['PNG', 1080, 1350]);
    });
  });
}
