import type { Page } from 'playwright-core';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

async function openDeadlines(page: Page): Promise<void> {
  await pressControl(page, 'Deadlines', 'tab');
  await waitForText(page, 'Nothing due today');
}

async function openBill(page: Page): Promise<void> {
  await pressControl(page, /^Electricity, December/);
  await page.getByRole('button', { name: /^Pay £/ }).scrollIntoViewIfNeeded();
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'deadlines',
    scenario: 'household,many-deadlines',
    async run(page, capture) {
      await openDeadlines(page);
      await capture('today');
      await pressControl(page, 'Year', 'radio');
      await capture('year');
      await pressControl(page, 'Month', 'radio');
      await pressControl(page, /, 3 deadlines$/);
      await capture('day');
      await page.getByText('Late', { exact: true }).last().scrollIntoViewIfNeeded();
      await capture('list');
      await pressControl(page, /^Done: Electricity/, 'checkbox');
      await capture('done');
    },
  },
  {
    name: 'deadlines',
    scenario: 'household',
    async run(page, capture) {
      await openDeadlines(page);
      await pressControl(page, /13 January, 1 deadline$/);
      await capture('household');
    },
  },
  {
    name: 'deadlines',
    scenario: 'empty',
    async run(page, capture) {
      await openDeadlines(page);
      await capture('empty');
    },
  },
  {
    name: 'deadlines',
    scenario: 'household,notifications-denied,calendar-denied',
    async run(page, capture) {
      await openDeadlines(page);
      await capture('notifications-denied');
      await pressControl(page, 'Home', 'tab');
      await openBill(page);
      await pressControl(page, /^Pay £/);
      await pressControl(page, 'Add to Calendar');
      await capture('calendar-denied');
    },
  },
  {
    name: 'deadline-editor',
    scenario: 'household',
    async run(page, capture) {
      await openBill(page);
      await capture('document');
      await pressControl(page, /^Pay £/);
      await capture('edit');
      await pressControl(page, /^Date/);
      await capture('date');
      await pressControl(page, 'choose month and year');
      await capture('month');
      await pressControl(page, 'Mar', 'radio');
      await pressControl(page, /^12$/);
      await pressControl(page, /^Time/);
      await capture('time');
      await pressControl(page, /^Set to/);
      await pressControl(page, 'Add to Calendar');
      await waitForText(page, 'Added to your calendar');
      await pressControl(page, 'Add to Calendar');
      await capture('duplicate');
      await pressControl(page, 'Cancel');
      await page.getByRole('button', { name: 'Delete deadline' }).scrollIntoViewIfNeeded();
      await capture('actions');
      await pressControl(page, 'Delete deadline');
      await capture('delete');
      await pressControl(page, /^Delete$/);
      await pressControl(page, 'Add a deadline');
      await pressControl(page, 'Save deadline');
      await capture('invalid');
    },
  },
];
