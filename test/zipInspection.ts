import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';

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
  return parse(Buffer.from(bytes), { bom: true, columns: true });
}

/** Returns the rows with the header. A date cell becomes `{ date }` with its ISO string. */
export async function readXlsx(bytes) {
  const rows = await readSheet(Buffer.from(bytes), { trim: false });
  return rows.map((row) =>
    row.map((value) => (value instanceof Date ? { date: value.toISOString() } : value)),
  );
}
