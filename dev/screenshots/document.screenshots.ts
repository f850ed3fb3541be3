import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'document-invoice',
    scenario: 'household',
    async run(page, capture) {
      await pressControl(page, 'See all documents');
      await pressControl(page, /^Electricity, December/);
      await waitForText(page, '1 of 2');
      await capture('detail');
      await pressControl(page, 'Open page 1');
      await page.getByLabel('PDF page 1').waitFor();
      await capture('viewer');
      await pressControl(page, 'Close');
      await pressControl(page, 'Add a tag');
      await capture('tag');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Recognised text');
      await capture('text');
      await pressControl(page, 'Back');
      await pressControl(page, /^Edit$/);
      await page.getByLabel('Amount in GBP').fill('1.234');
      await pressControl(page, 'Save');
      await capture('editor');
      await pressControl(page, 'Close');
      await capture('discard');
      await pressControl(page, 'Discard');
      await pressControl(page, 'Document options');
      await capture('menu');
      await pressControl(page, /^Delete$/);
      await capture('delete');
    },
  },
  {
    name: 'document-fields',
    scenario: 'household',
    async run(page, capture) {
      await pressControl(page, /^Dishwasher warranty/);
      await pressControl(page, /^Amount/);
      await capture('amount');
      await pressControl(page, 'Cancel');
      await pressControl(page, /^Type/);
      await capture('type');
      await pressControl(page, 'Warranty', 'radio');
      await pressControl(page, 'Add a note');
      await capture('note');
      await pressControl(page, 'Cancel');
      await pressControl(page, /^Move$/);
      await pressControl(page, 'New binder');
      await pressControl(page, 'Create');
      await capture('new-binder');
    },
  },
  {
    name: 'document-extreme',
    scenario: 'extreme-document',
    async run(page, capture) {
      await pressControl(page, 'See all documents');
      await pressControl(page, /^Mortgage offer/);
      await waitForText(page, '1 of 3');
      await capture('detail');
      await page
        .getByText(/^Added \d/)
        .last()
        .scrollIntoViewIfNeeded();
      await capture('notes');
      await pressControl(page, 'Recognised text');
      await capture('no-text');
      await pressControl(page, 'Back');
      await pressControl(page, 'Open page 2');
      await pressControl(page, 'Next page');
      const image = page.getByRole('img', { name: 'Page 3' });
      await image.waitFor();
      await capture('rotated');
      await image.dblclick({ delay: 30 });
      await capture('zoomed');
      await pressControl(page, 'Close');
      await page.evaluate('window.services.fileSystem.delete(window.services.fileSystem.dataDirectory)');
      await pressControl(page, 'Open page 2');
      await waitForText(page, 'This file is damaged');
      await capture('damaged');
    },
  },
];
