// The browser tests share this file because each file starts its own Metro.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { SAMPLE_PASSPHRASE } from '@/dev/samples/sampleBackup';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { importFiles, pickFiles, pressControl, waitForText } from '@/dev/server/previewActions';
import { startPreviewSession } from '@/dev/server/previewSession';
import { extractZip, readXlsx } from '../zipInspection';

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

/** Presses a button and returns the file that the page downloads. */
async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, buttonName)]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test('a PDF bill is read, saved and listed on Home', async () => {
  const page = await importAndReturnHome(
    { name: 'bill.pdf', bytes: await createLetterPdf(SAMPLE_BILL) },
    'Files',
  );

  assert.match(await page.getByRole('button', { name: /Brightwell Energy/ }).innerText(), /£84\.50/);
});

// React Native Web only logs some faults that crash a phone, such as a string outside <Text>.
test('the four tabs render without a console error', async () => {
  const page = await session.openPage({ scenario: 'household' });

  for (const name of ['Library', 'Deadlines', 'Search', 'Home']) await pressControl(page, name, 'tab');

  const errors = (await page.consoleMessages()).filter((message) => message.type() === 'error');
  assert.deepEqual(
    errors.map((message) => message.text()),
    [],
  );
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

// Like Hermes, and unlike Jest, the browser has no Buffer and no Node streams.
test("Metro's builds of jszip and exceljs write a ZIP whose table names each of its files", async () => {
  const page = await session.openPage({ scenario: 'household' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Export/);

  const { bytes } = await downloadFile(page, 'Export 14 documents');

  const { 'Duefolio export 2027-01-10.xlsx': table, ...files } = extractZip(bytes);
  const [, ...rows] = await readXlsx(table);
  assert.equal(rows.length, 14);
  assert.deepEqual(rows.map((row) => row.at(-1)).sort(), Object.keys(files).sort());
});

test('a backup restores the original file after all data is deleted', async () => {
  const bill = { name: 'bill.pdf', bytes: await createLetterPdf(SAMPLE_BILL) };
  const page = await importAndReturnHome(bill, 'Files');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Back up to a file');
  await page.getByLabel('Passphrase', { exact: true }).fill(SAMPLE_PASSPHRASE);
  await page.getByLabel('Repeat passphrase').fill(SAMPLE_PASSPHRASE);
  const backup = await downloadFile(page, /^Back up$/);
  await pressControl(page, 'Done');
  await pressControl(page, 'Delete all data');
  await pressControl(page, 'Delete everything');
  await waitForText(page, 'No documents yet');

  await pressControl(page, 'Restore from a backup');
  await pickFiles(page, 'Restore a backup file', [backup]);
  await page.getByLabel('Passphrase').fill(SAMPLE_PASSPHRASE);
  await pressControl(page, /^Restore$/);
  await pressControl(page, 'Show my documents');

  await pressControl(page, /Brightwell Energy/);
  assert.deepEqual((await downloadFile(page, /^Share$/)).bytes, Buffer.from(bill.bytes));
});
