import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

let project;
const expo = (...args) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: project,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
const generated = (file) => readFileSync(join(project, 'android', file), 'utf8');
const permissionsIn = (manifest) => [
  ...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
];

// Generating the Android project needs no Android SDK.
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'household-android-'));
  for (const path of ['app.json', 'package.json', 'plugins', 'assets'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  expo('prebuild', '--no-install', '--platform', 'android');
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('cloud backup is off', () => {
  expect(generated('app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test('the storage cap is at least 64 MB', () => {
  expect(
    Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(generated('gradle.properties'))[1]),
  ).toBeGreaterThanOrEqual(64);
});

test('a release build removes every permission that the app or its native packages ask for', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const manifests = Object.keys(packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
  const asked = [generated('app/src/main/AndroidManifest.xml'), ...manifests]
    .flatMap(permissionsIn)
    .map(([, name]) => name);
  const removed = permissionsIn(generated('app/src/release/AndroidManifest.xml'))
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect(asked).toContain('android.permission.INTERNET');
  expect(asked.filter((name) => !removed.includes(name))).toEqual([]);
});

test('the app has its own name and id', () => {
  expect(generated('app/src/main/res/values/strings.xml')).toContain('>Household Tracker<');
  expect(generated('app/build.gradle')).toContain("applicationId 'app.householdtracker.services'");
});
