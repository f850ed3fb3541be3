import { pressControl } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'settings',
    scenario: 'empty',
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await capture('main');
    },
  },
];
