import type { Page } from 'playwright-core';
import type { FakeServices } from '../fakes/createFakeServices';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

declare const services: FakeServices;

async function openSyncScreen(page: Page, status: string | RegExp): Promise<void> {
  await pressControl(page, 'Settings');
  await pressControl(page, status);
  await waitForText(page, 'Sync now');
}

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'sync-setup',
    scenario: 'household,licensed',
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await pressControl(page, 'iCloud sync', 'switch');
      await waitForText(page, 'Your recovery code');
      await capture('code');
      await pressControl(page, 'Done');
      await waitForText(page, 'Up to date');
      await capture('settings');
      await pressControl(page, 'Up to date');
      await capture('up-to-date');
      await pressControl(page, 'Reset the iCloud copy');
      await capture('reset');
      await pressControl(page, 'Cancel');
      await page.evaluate(() => services.syncStore.blobs.clear());
      await pressControl(page, 'Sync now');
      await waitForText(page, 'Sync is off');
      await capture('copy-deleted');
    },
  },
  {
    name: 'sync-join',
    scenario: 'household,licensed,synced,new-phone,no-keychain,licensed',
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await pressControl(page, 'iCloud sync', 'switch');
      await page.getByLabel('Recovery code').fill('7K2M 9QXD 41RT 8BWC 3HZN 6FYA 05VE JPGS');
      await pressControl(page, 'Continue');
      await waitForText(page, /code isn’t right/);
      await capture('wrong-code');
    },
  },
  {
    name: 'sync-offline',
    scenario: 'household,licensed,sync-on,offline,icloud-slow',
    async run(page, capture) {
      await openSyncScreen(page, /documents waiting/);
      await capture('waiting');
      await page.evaluate(() => services.network.setOnline(true));
      await waitForText(page, /% done/);
      await capture('running');
    },
  },
  {
    name: 'sync-full',
    scenario: 'household,licensed,sync-on,icloud-full',
    async run(page, capture) {
      await openSyncScreen(page, /iCloud is full/);
      await page.getByRole('heading', { name: /not synced/ }).waitFor({ timeout: 60_000 });
      await capture('failed');
      await pressControl(page, 'Back');
      await pressControl(page, 'Back');
      await pressControl(page, 'See all documents');
      await pressControl(page, /£/);
      await page.getByText(/^Not synced/).scrollIntoViewIfNeeded();
      await capture('document');
    },
  },
];
