import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'lock',
    scenario: 'household,locked',
    async run(page, capture) {
      await capture('locked');
      await page.evaluate("services.authenticator.nextResults = ['failed']");
      await pressControl(page, 'Unlock');
      await capture('failed');
      await pressControl(page, 'Try again');
      await waitForText(page, 'Recent');
      await pressControl(page, 'Add a document');
      await page.evaluate("services.appLifecycle.setState('inactive')");
      await capture('privacy-overlay');
    },
  },
  { name: 'lock', scenario: 'screen-lock-removed', run: (_page, capture) => capture('no-screen-lock') },
];
