import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { startPreviewSession } from '../server/previewSession';
import type { ScreenshotFlow } from './screenshot';

const SETTLE_MS = 350;

async function loadFlows(): Promise<ScreenshotFlow[]> {
  const fileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.screenshots.ts'));
  const modules: { FLOWS: ScreenshotFlow[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./${fileName}`)),
  );
  return modules.flatMap(({ FLOWS }) => FLOWS);
}

async function captureBothSchemes(page: Page, pathPrefix: string): Promise<void> {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
  }
}

async function writeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string', default: '' }, widths: { type: 'string', default: '390' } },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory)
    throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [--only REGEX] [--widths 320,430]');
  const flows = (await loadFlows()).filter(({ name }) => new RegExp(values.only).test(name));
  const session = await startPreviewSession();
  for (const width of values.widths.split(',').map(Number)) {
    for (const { name, scenario, run } of flows) {
      const page = await session.openPage({ scenario, width });
      const capture = (stateName: string) =>
        captureBothSchemes(page, path.join(outputDirectory, `${name}-${stateName}-${width}`));
      try {
        await run(page, capture);
        console.log(`${name} at ${width} pt`);
      } catch (error) {
        console.error(`Flow ${name} failed at ${width} pt:`, error);
        await capture('FAILED');
        process.exitCode = 1;
      }
      await page.close();
    }
  }
  await session.close();
}

void writeScreenshots();
