// @ts-check
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** What Expo's template and the libraries ask for. The app uses none of it. */
const PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${PERMISSIONS.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`).join('\n')}
</manifest>
`;

/**
 * Removes the permissions from release builds only, since a debug build loads its code over the network.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'AndroidManifest.xml'), MANIFEST);
      return mod;
    },
  ]);
