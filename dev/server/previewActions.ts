import type { Page } from 'playwright-core';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Presses the first visible control whose accessible name contains or matches `name`. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox' = 'button',
): Promise<void> {
  await page.getByRole(role, { name }).first().click();
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Presses the button that opens the file chooser, and picks `files`. */
export async function pickFiles(page: Page, buttonName: string | RegExp, files: NamedFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, buttonName)]);
  await fileChooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Opens the capture sheet and picks `files` from `source`. */
export async function importFiles(
  page: Page,
  files: NamedFile[],
  source: 'Files' | 'Photos' = 'Files',
): Promise<void> {
  await pressControl(page, 'Add a document');
  await pickFiles(page, new RegExp(`^${source}`), files);
}
