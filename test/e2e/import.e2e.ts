import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { importFiles, pressControl } from '@/dev/server/previewActions';
import { startPreviewSession } from '@/dev/server/previewSession';

let session;

before(async () => {
  session = await startPreviewSession();
});

after(() => session.close());

async function importAndReturnHome(file, source) {
  const page = await session.openPage();
  await importFiles(page, [file], source);
  await pressControl(page, 'Save to');
  await pressControl(page, 'Back');
  return page;
}

test('a PDF bill is read, saved and listed on Home', async () => {
  const page = await importAndReturnHome(
    { name: 'bill.pdf', bytes: await createLetterPdf(SAMPLE_BILL) },
    'Files',
  );

  assert.match(await page.getByRole('button', { name: /Brightwell Energy/ }).innerText(), /£84\.50/);
});

test('a photo of a bill is recognised and its reminders are scheduled', async () => {
  const page = await importAndReturnHome(
    { name: 'bill.jpg', bytes: await createLetterPhoto(SAMPLE_BILL) },
    'Photos',
  );

  await page.waitForFunction(() => window.services.notificationScheduler.requests.size > 0);
  const reminderDays = await page.evaluate(() =>
    [...window.services.notificationScheduler.requests.values()].map(({ fireAt }) => fireAt.getDate()),
  );
  assert.deepEqual(reminderDays, [18, 25]);
});
