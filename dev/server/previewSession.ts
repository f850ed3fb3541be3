import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';
import { findFreePort, getPreviewUrl, spawnMetro, waitUntilServing } from './metro';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const FIRST_BUNDLE_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;

export interface PreviewOptions {
  scenario?: string;
  colorScheme?: 'light' | 'dark';
  width?: number;
}

export interface PreviewSession {
  /** Opens the app on 10 January 2027 with an iPhone's safe areas. */
  openPage(options?: PreviewOptions): Promise<Page>;
  close(): Promise<void>;
}

function launchChromium(): Promise<Browser> {
  const directories = String(process.env.PATH).split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(
      existsSync,
    );
  if (!executablePath) throw new Error(`PATH has none of ${BROWSER_NAMES.join(', ')}; set CHROMIUM_PATH`);
  return chromium.launch({ executablePath });
}

async function openPage(browser: Browser, port: number, options: PreviewOptions = {}): Promise<Page> {
  const { scenario = 'empty', colorScheme = 'light', width = 390 } = options;
  const isCompact = width < 360;
  const viewport = { width, height: isCompact ? 568 : Math.round(width * 2.164) };
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    locale: 'en-GB',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`Preview error in scenario ${scenario}:`, error));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`Console error in scenario ${scenario}:`, message.text());
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isCompact ? { top: 20 } : { top: 54, bottom: 28 },
  });
  await page.goto(`${getPreviewUrl(port)}?scenario=${scenario}&now=2027-01-10T08:15`, {
    waitUntil: 'commit',
  });
  await page.getByRole('button').first().waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
  return page;
}

/** Starts Metro on a free port and a headless Chromium. */
export async function startPreviewSession(): Promise<PreviewSession> {
  const browser = await launchChromium();
  const port = await findFreePort();
  const metro = spawnMetro(port, ['ignore', 'ignore', 'inherit']);
  process.on('exit', () => metro.kill());
  await waitUntilServing(metro, port);
  return {
    openPage: (options) => openPage(browser, port, options),
    async close() {
      await browser.close();
      metro.kill();
    },
  };
}
