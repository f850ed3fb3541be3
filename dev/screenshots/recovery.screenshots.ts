import type { ScreenshotFlow } from './screenshot';

export const FLOWS: ScreenshotFlow[] = [
  { name: 'recovery', scenario: 'key-missing', run: (_page, capture) => capture('key-missing') },
];
