import { SAMPLE_PASSPHRASE } from '../samples/sampleBackup';
import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'backup-write',
    scenario: 'household,backup-overdue',
    async run(page, capture) {
      await page.getByText(/no copy outside this phone/).scrollIntoViewIfNeeded();
      await page.mouse.wheel(0, 400);
      await capture('hint');
      await pressControl(page, /no copy outside this phone/);
      await page.getByLabel('Passphrase', { exact: true }).fill(SAMPLE_PASSPHRASE);
      await pressControl(page, /^Back up$/);
      await capture('mismatch');
      await page.getByLabel('Repeat passphrase').fill(SAMPLE_PASSPHRASE);
      await pressControl(page, /^Back up$/);
      await waitForText(page, 'Backup saved');
      await capture('done');
    },
  },
  {
    name: 'backup-restore',
    scenario: 'household,backed-up,new-phone',
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await pressControl(page, 'Back up to a file');
      await capture('nothing-to-back-up');
      await pressControl(page, 'Restore a copy');
      await pressControl(page, 'Restore from iCloud');
      await capture('no-copy');
      await pressControl(page, 'Restore a backup file');
      await page.getByLabel('Passphrase').fill('wrong');
      await pressControl(page, /^Restore$/);
      await waitForText(page, /passphrase isn’t right/);
      await capture('wrong-passphrase');
      await page.getByLabel('Passphrase').fill(SAMPLE_PASSPHRASE);
      await pressControl(page, /^Restore$/);
      await waitForText(page, /documents restored/);
      await capture('done');
    },
  },
];
