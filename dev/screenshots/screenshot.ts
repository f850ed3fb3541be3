import type { Page } from 'playwright-core';

/** One visit to the preview. Each `*.screenshots.ts` file in this directory exports `FLOWS`. */
export interface ScreenshotFlow {
  name: string;
  scenario: string;
  /** `capture` writes the current screen in light and dark. */
  run(page: Page, capture: (stateName: string) => Promise<void>): Promise<void>;
}
