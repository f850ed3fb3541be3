import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { checkAndroidPermissions } from './androidPermissions';
import { runCommand, withTemporaryDirectory } from './commands';

const PROJECT_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'modules'];

export function checkAutolinking(): void {
  for (const platform of ['apple', 'android']) {
    const { modules } = JSON.parse(
      runCommand(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']),
    );
    const linkedNames: string[] = modules.map(({ packageName }: { packageName: string }) => packageName);
    for (const name of readdirSync('modules')) {
      const { platforms } = JSON.parse(readFileSync(`modules/${name}/expo-module.config.json`, 'utf8'));
      assert.equal(
        linkedNames.includes(name),
        platforms.includes(platform),
        `Autolinking of ${name} on ${platform}`,
      );
    }
    const mlKitModuleCount = linkedNames.filter((name) => name.includes('mlkit')).length;
    assert.equal(mlKitModuleCount, platform === 'android' ? 2 : 0, `ML Kit modules linked on ${platform}`);
  }
}

function checkAndroidProject(readProjectFile: (filePath: string) => string): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  checkAndroidPermissions(manifest);
  assert.match(manifest, /android\.intent\.action\.SEND_MULTIPLE/);
  assert.match(manifest, /android:mimeType="application\/pdf"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
  // A mirrored layout would swap the left and right of a signature's position and of the crop corners.
  assert.match(readProjectFile('android/app/src/main/res/values/strings.xml'), /supportsRTL"[^>]*>false</);
  assert.match(readProjectFile('android/gradle.properties'), /expo\.sqlite\.useSQLCipher=true/);
}

function checkIosProject(readProjectFile: (filePath: string) => string): void {
  const purposeStrings = [
    ...readProjectFile('ios/Duefolio/Info.plist').matchAll(
      /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g,
    ),
  ];
  // expo-dev-client adds the local network key, and removes it from release builds.
  const defaultKeys = purposeStrings.filter(
    ([, key, text]) => key !== 'NSLocalNetworkUsageDescription' && !text?.startsWith('Duefolio'),
  );
  assert.deepEqual(
    defaultKeys.map(([, key]) => key),
    [],
    'Purpose strings that app.json does not set',
  );
  const entitlements = readProjectFile('ios/Duefolio/Duefolio.entitlements');
  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.match(entitlements, /group\.app\.duefolio/);
  assert.match(entitlements, /<string>iCloud\.app\.duefolio</);
  assert.match(entitlements, /icloud-container-environment<\/key>\s*<string>Production</);
  assert.match(readProjectFile('ios/expo-sharing-extension/Info.plist'), /NSExtensionActivationSupportsFile/);
  assert.match(readProjectFile('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
}

export function checkPrebuild(): void {
  withTemporaryDirectory((directory) => {
    for (const input of PROJECT_INPUTS) cpSync(input, path.join(directory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    runCommand(['expo', 'prebuild', '--no-install'], directory);
    const readProjectFile = (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8');
    checkAndroidProject(readProjectFile);
    checkIosProject(readProjectFile);
  });
}
