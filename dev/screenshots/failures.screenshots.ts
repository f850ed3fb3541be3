import { pressControl, waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'loading',
    scenario: 'query-stalled',
    async run(page, capture) {
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
      await capture('home');
      await pressControl(page, 'Deadlines', 'tab');
      await capture('deadlines');
    },
  },
  {
    name: 'load-error',
    scenario: 'query-failed',
    async run(page, capture) {
      await waitForText(page, 'Couldn’t load this');
      await capture('home');
    },
  },
  {
    name: 'error-boundary',
    scenario: 'render-error',
    async run(page, capture) {
      await pressControl(page, 'Deadlines', 'tab');
      await waitForText(page, 'Something went wrong');
      await capture('screen');
    },
  },
];
