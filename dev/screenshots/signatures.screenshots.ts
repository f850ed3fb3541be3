import type { Locator, Page } from 'playwright-core';
import type { Stroke } from '@/models/signature';
import { FULL_SIGNATURE_STROKES } from '../samples/sampleSignatures';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

/** The points of `stroke` are relative to the top left corner of `element`. */
async function dragAlong(element: Locator, stroke: Stroke): Promise<void> {
  const { mouse } = element.page();
  const origin = await element.boundingBox();
  if (!origin) throw new Error(`${element} is not visible`);
  for (const [index, { x, y }] of stroke.entries()) {
    await mouse.move(origin.x + x, origin.y + y);
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

async function openSignatures(page: Page): Promise<void> {
  await pressControl(page, 'Settings');
  await pressControl(page, /^Signatures/);
}

async function openSignScreen(page: Page): Promise<void> {
  await pressControl(page, /Brightwell Energy ·/);
  await pressControl(page, /^Sign$/);
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'signatures-first',
    scenario: 'empty',
    async run(page, capture) {
      await openSignatures(page);
      await waitForText(page, 'No signature yet');
      await capture('empty');
      await pressControl(page, 'Draw a signature');
      for (const stroke of FULL_SIGNATURE_STROKES) await dragAlong(page.getByLabel('Signature pad'), stroke);
      await capture('pad');
      await pressControl(page, 'Save signature');
      await waitForText(page, '1 saved');
      await capture('saved');
    },
  },
  {
    name: 'signatures-full',
    scenario: 'signatures',
    async run(page, capture) {
      await openSignatures(page);
      await waitForText(page, '2 saved');
      await capture('list');
      await pressControl(page, 'Add a signature');
      await capture('limit');
    },
  },
  {
    name: 'signatures-sign',
    scenario: 'household,signatures',
    async run(page, capture) {
      await openSignScreen(page);
      await dragAlong(
        page.getByRole('slider'),
        [0, 1, 2, 3].map((step) => ({ x: 40 + 15 * step, y: 30 + 10 * step })),
      );
      await capture('placed');
      await pressControl(page, 'Save signed page');
      await waitForText(page, 'is signed');
      await capture('document');
      await pressControl(page, /^Sign$/);
      await pressControl(page, /^Initials/, 'radio');
      await page.getByRole('slider').waitFor();
      await capture('again');
      await pressControl(page, 'Restore the original');
      await capture('restore');
    },
  },
  {
    name: 'signatures-none',
    scenario: 'household,damaged-file',
    async run(page, capture) {
      await openSignScreen(page);
      await waitForText(page, 'Couldn’t open this page');
      await capture('damaged');
    },
  },
];
