import type { Page } from 'playwright-core';
import type { FakeServices } from '../fakes/createFakeServices';
import { createLetterPdf, type Letter } from '../samples/letterPdf';
import { SAMPLE_BILL } from '../samples/sampleBill';
import { SAMPLE_POLICY } from '../samples/samplePolicy';
import { importFiles, pressControl, waitForText, type NamedFile } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

/** Set in the page by dev/preview.tsx. */
declare const services: FakeServices;

const TEXT_FILE = { name: 'notes.pdf', bytes: new TextEncoder().encode('Shopping list') };

const LARGE_BILL: Letter = {
  sender: 'Featherstonehaugh Building Works Ltd',
  heading: 'Invoice',
  colour: '#7443C4',
  rows: [
    '5 January 2027',
    '2 January 2027',
    ['Total', '£1,234,567.89'],
    'We will collect this by direct debit on 1 February 2027.',
  ],
};

async function createFile(letter: Letter): Promise<NamedFile> {
  return { name: `${letter.sender}.pdf`, bytes: await createLetterPdf(letter) };
}

async function openReview(page: Page, letter: Letter): Promise<void> {
  await importFiles(page, [await createFile(letter)]);
  await waitForText(page, 'Save to');
}

async function chooseSource(page: Page, name: RegExp): Promise<void> {
  await pressControl(page, 'Add a document');
  await pressControl(page, name);
}

async function downloadAddress(page: Page, address: string): Promise<void> {
  await page.getByLabel('Link to the file').fill(address);
  await pressControl(page, /^Download$/);
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'capture-sources',
    scenario: 'household,offline,camera-denied',
    async run(page, capture) {
      await pressControl(page, 'Add a document');
      await capture('offline');
      await pressControl(page, /^Whole sheet/);
      await capture('camera-denied');
      await page.evaluate(() => services.network.setOnline(true));
      await pressControl(page, /^Open Settings/);
      await pressControl(page, /^Web address/);
      await downloadAddress(page, 'http://example.com/bill.pdf');
      await capture('address');
      await downloadAddress(page, 'example.com/stalled');
      await capture('downloading');
      await pressControl(page, /^Cancel$/);
      await chooseSource(page, /^Web address/);
      await downloadAddress(page, 'example.com/missing');
      await waitForText(page, 'Couldn’t download');
      await capture('download-failed');
      await pressControl(page, /^Close$/);
      await importFiles(page, [TEXT_FILE]);
      await waitForText(page, 'Nothing was added');
      await capture('failed');
      await pressControl(page, /^Close$/);
      await importFiles(page, [TEXT_FILE, TEXT_FILE, TEXT_FILE], 'Photos');
      await waitForText(page, 'One document');
      await capture('photos');
    },
  },
  {
    name: 'capture-camera',
    scenario: 'empty',
    async run(page, capture) {
      await capture('home');
      await chooseSource(page, /^Page/);
      await page.locator('img[src^="blob:"]').waitFor();
      await capture('viewfinder');
      await pressControl(page, 'Take photo');
      await page.getByLabel('Bottom left corner').hover();
      await page.mouse.down();
      await page.mouse.move(70, 380, { steps: 5 });
      await page.mouse.up();
      await capture('crop');
      await pressControl(page, 'Use page');
      await waitForText(page, 'Page 2');
      await capture('second-page');
      await pressControl(page, /^Done$/);
      await waitForText(page, 'Save to');
      await pressControl(page, /^Close$/);
      await capture('leave');
      await pressControl(page, 'Keep for later');
      await capture('resume');
    },
  },
  {
    name: 'capture-broken-camera',
    scenario: 'camera-broken',
    async run(page, capture) {
      await chooseSource(page, /^Page/);
      await capture('error');
    },
  },
  {
    name: 'capture-review',
    scenario: 'household',
    async run(page, capture) {
      await importFiles(page, [await createFile({ ...SAMPLE_BILL, userPassword: 'secret' })]);
      await page.getByLabel('Password').fill('secret');
      await capture('password');
      await pressControl(page, /^Open$/);
      await waitForText(page, 'Save to');
      await capture('bill');
      await pressControl(page, 'Show details of amount');
      await capture('focused');
      await pressControl(page, 'Enlarge the page');
      await page.getByRole('img', { name: 'Scanned page' }).locator('img').waitFor();
      await capture('enlarged');
      await page.mouse.dblclick(250, 400);
      await capture('zoomed');
      await pressControl(page, 'Close page');
      await pressControl(page, /^Close$/);
      await pressControl(page, 'Discard');
      await openReview(page, LARGE_BILL);
      await capture('direct-debit');
    },
  },
  {
    name: 'capture-stack',
    scenario: 'empty',
    async run(page, capture) {
      await pressControl(page, 'Scan a document');
      await waitForText(page, 'Reading on this phone');
      await capture('reading');
      await pressControl(page, 'Arrange or split');
      await pressControl(page, 'Start a new document at page 2', 'checkbox');
      await capture('pages');
      await pressControl(page, 'Split into 2 documents');
      await pressControl(page, /Northgate/);
      await page.getByRole('switch').last().scrollIntoViewIfNeeded();
      await capture('expiry');
    },
  },
  {
    name: 'capture-queue',
    scenario: 'household',
    async run(page, capture) {
      const bill = await createFile(SAMPLE_BILL);
      const protectedFile = await createFile({ ...SAMPLE_POLICY, userPassword: 'secret' });
      await importFiles(page, [bill, TEXT_FILE, await createFile(LARGE_BILL), bill, protectedFile]);
      await waitForText(page, 'This PDF needs a password');
      await capture('progress');
      await pressControl(page, /^Cancel$/);
      await capture('read');
      await pressControl(page, 'Save all that are sure');
      await pressControl(page, /Already saved/);
      await waitForText(page, 'You already have this file');
      await capture('duplicate');
      await pressControl(page, /^Back$/);
      await pressControl(page, 'Discard all');
      await pressControl(page, /^Discard$/);
      await capture('empty');
    },
  },
];
