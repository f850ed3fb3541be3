import type { Page } from 'playwright-core';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

async function searchFor(page: Page, query: string, expectedText: string | RegExp): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await waitForText(page, expectedText);
}

function createHintFlow(name: string, scenario: string, hint: RegExp): ScreenshotFlow {
  return {
    name,
    scenario,
    async run(page, capture) {
      await pressControl(page, 'Search', 'tab');
      await waitForText(page, hint);
      await capture('hint');
    },
  };
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'search',
    scenario: 'household',
    async run(page, capture) {
      await pressControl(page, 'Search', 'tab');
      await waitForText(page, 'Try asking');
      await capture('examples');
      await searchFor(page, 'energy bills last year over 50', /^Over £50/);
      await capture('results');
      await searchFor(
        page,
        'blue Brightwell Energy warranties due March to May over 1,250,000',
        /^Nothing matches/,
      );
      await capture('no-results');
      await pressControl(page, 'Clear search');
      await pressControl(page, 'Search by voice');
      await waitForText(page, /^Listening/);
      await page.evaluate(
        'window.services.speechRecognizer.emitTranscript("Show me my energy bills over sixty pounds")',
      );
      await waitForText(page, /^Over £60/);
      await capture('listening');
    },
  },
  {
    name: 'search-extreme',
    scenario: 'extreme-document',
    async run(page, capture) {
      await pressControl(page, 'Search', 'tab');
      await capture('examples');
      await searchFor(page, 'Northumberland & Borders Building Society mortgage over 1,000,000', /^Over £/);
      await capture('results');
    },
  },
  createHintFlow('search-microphone-denied', 'household,microphone-denied', /allow Duefolio/),
  createHintFlow('search-speech-download', 'household,speech-download-required', /speech files/),
  createHintFlow('search-empty', 'empty,speech-unsupported', /Voice search is off/),
];
