import type { Page } from 'playwright-core';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

async function openPurchase(page: Page): Promise<void> {
  await pressControl(page, 'Settings');
  await pressControl(page, 'Remove the limit');
  await waitForText(page, 'Unlimited documents');
}

function createOpeningFlow(stateName: string, scenario: string): ScreenshotFlow {
  return {
    name: 'purchase',
    scenario,
    async run(page, capture) {
      await openPurchase(page);
      await capture(stateName);
    },
  };
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'purchase',
    scenario: 'household',
    async run(page, capture) {
      await openPurchase(page);
      await capture('offer');
      for (const outcome of ['cancelled', 'pending', 'success']) {
        await page.evaluate(`services.billing.outcome = '${outcome}'`);
        await pressControl(page, /^Buy/);
        await capture(outcome);
      }
    },
  },
  createOpeningFlow('at-limit', 'twenty-documents'),
  createOpeningFlow('android-loading', 'android,store-slow'),
  createOpeningFlow('unreachable', 'store-unreachable'),
];
