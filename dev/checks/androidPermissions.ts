import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

/** docs/release.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
];

function parsePermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  return [...manifest.matchAll(/<uses-permission\s[^>]*?android:name="[\w.]+\.(\w+)"[^>]*>/g)].map(
    ([element, name = '']) => ({ name, isRemoved: element.includes('tools:node="remove"') }),
  );
}

function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Merges `appManifest` with the manifests of the npm packages. Those of Maven dependencies are not available. */
export function checkAndroidPermissions(appManifest: string): void {
  const permissions = [appManifest, ...readLibraryManifests()].flatMap(parsePermissions);
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const mergedNames = new Set(
    permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name)),
  );
  assert.deepEqual([...mergedNames].sort(), EXPECTED_PERMISSIONS);
}
