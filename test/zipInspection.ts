import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Node's own loader, because the React Native presets resolve these packages to their browser builds.
const requireNative = process.getBuiltinModule('module').createRequire(path.resolve('package.json'));

/** Extracts with the `unzip` command, which also verifies each CRC. Returns the bytes by relative path. */
export function extractZip(zipBytes) {
  const directory = mkdtempSync(path.join(tmpdir(), 'duefolio-zip-'));
  try {
    const outputDirectory = path.join(directory, 'output');
    writeFileSync(path.join(directory, 'export.zip'), zipBytes);
    execFileSync('unzip', ['-q', 'export.zip', '-d', outputDirectory], {
      cwd: directory,
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    });
    const filePaths = readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name));
    return Object.fromEntries(
      filePaths.map((filePath) => [
        path.relative(outputDirectory, filePath),
        new Uint8Array(readFileSync(filePath)),
      ]),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns one object per row, keyed by the header. */
export function readCsv(bytes) {
  const records = requireNative('csv-parse/sync').parse(Buffer.from(bytes), { bom: true, columns: true });
  return JSON.parse(JSON.stringify(records));
}

/** Returns the rows with the header. A date cell becomes `{ date }` with its ISO string. */
export async function readXlsx(bytes) {
  const rows = await requireNative('read-excel-file/node').readSheet(Buffer.from(bytes), { trim: false });
  return Array.from(rows, (row) =>
    Array.from(row, (value) => (value?.toISOString ? { date: value.toISOString() } : value)),
  );
}
