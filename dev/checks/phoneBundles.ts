import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand, withTemporaryDirectory } from './commands';

const UNSHIPPED_SOURCE = /^\/?(dev|test)\/|^(?!.*node_modules).*\.test\.tsx?$/;

export function checkPhoneBundles(): void {
  withTemporaryDirectory((directory) => {
    // The Hermes compiler has no Linux build for Arm.
    const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    runCommand([
      'expo',
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      directory,
      ...bytecodeArgs,
    ]);
    const { fileMetadata } = JSON.parse(readFileSync(path.join(directory, 'metadata.json'), 'utf8'));
    for (const platform of ['ios', 'android']) {
      const bundlePath = path.join(directory, fileMetadata[platform].bundle);
      const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
      assert.ok(
        sources.some((source) => /^\/?device\/createDeviceServices\.ts$/.test(source)),
        `${platform} bundle lacks the adapters`,
      );
      assert.deepEqual(
        sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
        [],
        `${platform} bundle holds dev or test code`,
      );
      console.log(`${platform} bundle: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`);
    }
  });
}
