import type { Page } from 'playwright-core';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

const LONG_PRESS_MS = 900;

/** Holds the first spine and drags it to the right, without releasing it. */
async function dragFirstSpine(page: Page): Promise<void> {
  const box = await page.getByRole('button', { name: /^Utilities, / }).boundingBox();
  if (!box) throw new Error('The Utilities spine has no bounding box');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + 100, y, { steps: 12 });
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'library-empty',
    scenario: 'empty',
    async run(page, capture) {
      await pressControl(page, 'Library', 'tab');
      await capture('shelf');
      await pressControl(page, 'New binder');
      await pressControl(page, 'Create binder');
      await capture('editor-invalid');
      await page.getByLabel('Name').fill('Utilities');
      await pressControl(page, 'Create binder');
      await capture('first-binder');
      await pressControl(page, 'Utilities, 0 documents');
      await capture('binder');
    },
  },
  {
    name: 'library-household',
    scenario: 'household',
    async run(page, capture) {
      await pressControl(page, 'Library', 'tab');
      await capture('shelf');
      await dragFirstSpine(page);
      await capture('dragging');
      await page.mouse.up();
      await capture('reordered');
      await pressControl(page, /^All documents/);
      await capture('all-documents');
    },
  },
  {
    name: 'library-full',
    scenario: 'household,licensed,full-shelf',
    async run(page, capture) {
      await pressControl(page, 'Library', 'tab');
      await capture('shelf');
      await pressControl(page, /^Utilities, /);
      await capture('binder');
      await pressControl(page, 'Select');
      await pressControl(page, /Gas, autumn/, 'checkbox');
      await capture('selection');
      await pressControl(page, /^Move$/);
      await capture('move');
      await pressControl(page, /^Home/, 'radio');
      await waitForText(page, 'Moved 1 document');
      await pressControl(page, 'Year: All years');
      await capture('year-filter');
      await pressControl(page, 'All years', 'radio');
      await pressControl(page, 'Binder options');
      await capture('menu');
      await pressControl(page, 'Reorder folders');
      await capture('reorder');
      await pressControl(page, 'Done');
      await pressControl(page, 'Binder options');
      await pressControl(page, 'Edit or delete');
      await capture('editor');
      await pressControl(page, 'Where it goes');
      await capture('parent');
      await pressControl(page, 'On the shelf', 'radio');
      await pressControl(page, 'Delete binder');
      await capture('delete');
    },
  },
  {
    name: 'library-extreme',
    scenario: 'extreme-document',
    async run(page, capture) {
      await pressControl(page, 'Library', 'tab');
      await capture('shelf');
      await pressControl(page, /, 1 document$/);
      await capture('binder');
    },
  },
];
