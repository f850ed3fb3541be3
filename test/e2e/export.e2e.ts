import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { pressControl } from '@/dev/server/previewActions';
import { startPreviewSession } from '@/dev/server/previewSession';
import { extractZip, readXlsx } from '../zipInspection';

let session;

before(async () => {
  session = await startPreviewSession();
});

after(() => session.close());

// Like Hermes, and unlike Jest, the browser has no Buffer and no Node streams.
test("Metro's builds of jszip and exceljs write a ZIP whose table names each of its files", async () => {
  const page = await session.openPage({ scenario: 'household' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Export/);
  const download = page.waitForEvent('download');

  await pressControl(page, 'Export 14 documents');

  const zipBytes = readFileSync(await (await download).path());
  const { 'Duefolio export 2027-01-10.xlsx': table, ...files } = extractZip(zipBytes);
  const [, ...rows] = await readXlsx(table);
  assert.equal(rows.length, 14);
  assert.deepEqual(rows.map((row) => row.at(-1)).sort(), Object.keys(files).sort());
});
