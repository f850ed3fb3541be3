import type { FakeServices } from '../fakes/createFakeServices';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

declare const services: FakeServices;

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'recovery',
    scenario: 'household,licensed,synced,key-missing,icloud-slow',
    async run(page, capture) {
      await capture('key-missing');
      await pressControl(page, 'Restore from iCloud');
      await capture('confirm');
      await pressControl(page, 'Replace and restore');
      await waitForText(page, /^[1-9]\d%$/);
      await capture('progress');
      await page.evaluate(() => (services.syncStore.delayMs = 0));
      await waitForText(page, /documents restored/);
      await capture('done');
    },
  },
];
