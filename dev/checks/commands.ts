import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs a locally installed command and returns its standard output. */
export function runCommand(args: string[], cwd = process.cwd()): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync('npx', ['--no', '--', ...args], {
    cwd,
    env,
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function withTemporaryDirectory(operation: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'duefolio-'));
  try {
    operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
