import { waitForText } from '../server/previewActions';
import type { ScreenshotFlow } from './screenshot';

function createLaunchFlow(name: string, scenario: string, expectedText: string): ScreenshotFlow {
  return {
    name,
    scenario,
    async run(page, capture) {
      await waitForText(page, expectedText);
      await capture(scenario);
    },
  };
}

export const FLOWS: ScreenshotFlow[] = [
  createLaunchFlow('home', 'empty', 'No documents yet'),
  createLaunchFlow('home', 'household', 'Recent'),
  createLaunchFlow('home', 'extreme-document', 'Recent'),
  createLaunchFlow('launch', 'newer-database', 'newer version'),
];
