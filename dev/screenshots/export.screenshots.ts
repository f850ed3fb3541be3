import type { Page } from 'playwright-core';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

async function openExport(page: Page): Promise<void> {
  await pressControl(page, 'Settings');
  await pressControl(page, /^Export/);
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'export',
    scenario: 'household,undated',
    async run(page, capture) {
      await openExport(page);
      await waitForText(page, 'One ZIP file');
      await capture('all');
      await pressControl(page, 'Binder', 'radio');
      await capture('binder-sheet');
      await pressControl(page, 'Utilities', 'radio');
      await capture('binder');
      await pressControl(page, 'Period', 'radio');
      await capture('period');
      await pressControl(page, /^Export \d/);
      await waitForText(page, 'Your export is ready');
      await capture('ready');
      await pressControl(page, 'Done');
      // The export waits at its first timer while the clock is paused.
      await page.clock.install();
      await page.clock.pauseAt(Date.now() + 60_000);
      await pressControl(page, /^Export \d/);
      await waitForText(page, 'Checking document');
      await capture('progress');
    },
  },
  {
    name: 'export-selection',
    scenario: 'household',
    async run(page, capture) {
      await pressControl(page, 'Search', 'tab');
      await page.locator('input').fill('invoices');
      await pressControl(page, /^Export/);
      await waitForText(page, 'One ZIP file');
      await capture('screen');
    },
  },
  {
    name: 'export-damaged',
    scenario: 'household,damaged-file',
    async run(page, capture) {
      await openExport(page);
      await pressControl(page, /^Export \d/);
      await waitForText(page, 'damaged');
      await capture('result');
    },
  },
  {
    name: 'export-disk-full',
    scenario: 'household,disk-full',
    async run(page, capture) {
      await openExport(page);
      await pressControl(page, /^Export \d/);
      await waitForText(page, 'out of storage');
      await capture('failed');
    },
  },
  {
    name: 'export-empty',
    scenario: 'empty',
    async run(page, capture) {
      await openExport(page);
      await waitForText(page, 'Nothing to export yet');
      await capture('screen');
    },
  },
];
