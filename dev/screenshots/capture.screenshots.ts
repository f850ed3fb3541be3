import { createLetterPdf } from '../samples/letterPdf';
import { SAMPLE_BILL } from '../samples/sampleBill';
import { importFiles, pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'capture',
    scenario: 'household',
    async run(page, capture) {
      await pressControl(page, 'Add a document');
      await capture('sources');
      await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 20 } });
      await importFiles(page, [{ name: 'notes.pdf', bytes: new TextEncoder().encode('Shopping list') }]);
      await waitForText(page, 'Nothing was added');
      await capture('failed');
      await pressControl(page, 'Close');
      await importFiles(page, [
        { name: 'bill.pdf', bytes: await createLetterPdf({ ...SAMPLE_BILL, userPassword: 'secret' }) },
      ]);
      await page.getByLabel('Password').fill('secret');
      await capture('password');
      await pressControl(page, /^Open$/);
      await waitForText(page, 'Save to');
      await capture('review');
      await pressControl(page, /^Due/);
      await capture('review-date');
      await page.getByText('26', { exact: true }).click();
      await pressControl(page, 'Save to');
      await waitForText(page, '26 Jan');
      await capture('saved');
    },
  },
];
