import { pressControl } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  {
    name: 'library',
    scenario: 'household',
    async run(page, capture) {
      await pressControl(page, 'Library', 'tab');
      await capture('shelf');
      await pressControl(page, 'New binder');
      await capture('editor');
    },
  },
];
