import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'settings',
    scenario: 'household,extreme-document,sender-rules',
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await capture('main');
      await page.getByText(/^Duefolio \d/).scrollIntoViewIfNeeded();
      await capture('end');
      await pressControl(page, 'Delete all data');
      await capture('erase');
      await pressControl(page, 'Cancel');
      await pressControl(page, /^Sender rules/);
      await page.getByText('Oakfield Primary').scrollIntoViewIfNeeded();
      await capture('sender-rules');
      await pressControl(page, /^Remove the rule.*Northumberland/);
      await capture('remove-rule');
    },
  },
  {
    name: 'settings',
    scenario: 'household,licensed,synced,icloud-signed-out',
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await pressControl(page, 'Delete all data');
      await capture('erase-icloud');
      await pressControl(page, 'Delete here and in iCloud');
      await capture('erase-icloud-failed');
    },
  },
  {
    name: 'settings',
    scenario: 'licensed,android',
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await pressControl(page, /^App lock/, 'switch');
      await capture('android-licensed');
      await pressControl(page, /^Sender rules/);
      await waitForText(page, 'No rules yet');
      await capture('no-rules');
    },
  },
];
