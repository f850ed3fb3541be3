import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'recovery',
    scenario: 'household,licensed,synced,key-missing',
    async run(page, capture) {
      await capture('key-missing');
      await pressControl(page, 'Restore from iCloud');
      await capture('confirm');
      await pressControl(page, 'Replace and restore');
      await waitForText(page, /documents restored/);
      await capture('done');
    },
  },
];
