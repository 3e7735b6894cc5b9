import { XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { LIMITS } from '@/constants/limits';
import { darkTheme, lightTheme } from '@/design/colors';

import { prebuiltProject } from './prebuilt';
import { readText, runExpo } from './project';

const folder = prebuiltProject('android');
const sources = path.join(folder, 'android/app/src');
const manifestIn = (sourceSet) => path.join(sourceSet, 'AndroidManifest.xml');
const readManifest = async (file) => (await XML.parseXMLAsync(readText(file))).manifest;

function libraryManifests() {
  const linked = (command) =>
    JSON.parse(runExpo(folder, 'autolinking', [command, '--platform', 'android', '--json']));
  const projects = [
    ...linked('resolve').modules.flatMap((module) => module.projects),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  return projects
    .map(({ sourceDir }) => manifestIn(path.join(sourceDir, 'src/main')))
    .filter((file) => fs.existsSync(file));
}

// As Gradle merges them: the libraries, then the app, then the build type, each over the last.
async function permissionsOf(buildType) {
  const own = ['main', buildType].map((name) => manifestIn(path.join(sources, name)));
  const permissions = {};
  for (const file of [...libraryManifests(), ...own]) {
    for (const { $ } of (await readManifest(file))['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') delete permissions[name];
      else permissions[name] = $['android:maxSdkVersion'] ?? 'always';
    }
  }
  return permissions;
}

const readApplication = async () =>
  (await readManifest(manifestIn(path.join(sources, 'main')))).application[0];

test('a release build may read contacts, vibrate and save a card, and nothing else', async () => {
  expect(await permissionsOf('release')).toEqual({
    READ_CONTACTS: 'always',
    VIBRATE: 'always',
    WRITE_EXTERNAL_STORAGE: '32',
  });
});

test('a debug build can reach Metro', async () => {
  expect(await permissionsOf('debug')).toHaveProperty('INTERNET');
});

test('cloud backup is off, and Back reaches the app', async () => {
  expect((await readApplication()).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:enableOnBackInvokedCallback': 'false',
  });
});

test('the share sheet offers Quipsake for plain text alone', async () => {
  const [activity] = (await readApplication()).activity;
  const accepted = activity['intent-filter'].flatMap(({ action, data = [] }) =>
    data.map(({ $ }) => [action[0].$['android:name'], $['android:mimeType']]),
  );
  expect(accepted).toEqual([['android.intent.action.SEND', 'text/plain']]);
});

test('a share that Recents replays is dropped before expo-sharing reads it', () => {
  expect(readText(sources, 'main/java/app/quipsake/MainActivity.kt')).toMatch(
    /LAUNCHED_FROM_HISTORY[^}]+intent\.action = \S+ACTION_MAIN[^}]+super\.onCreate/,
  );
});

test('storage has room for the largest backup twice over', () => {
  const properties = readText(folder, 'android/gradle.properties');
  const [, megabytes] = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties);
  expect(megabytes * 2 ** 20).toBeGreaterThanOrEqual(2 * LIMITS.backupBytes);
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])("the splash in %s has the theme's background", (values, { colors }) => {
  expect(readText(sources, 'main/res', values, 'colors.xml')).toContain(
    `<color name="splashscreen_background">${colors.background}</color>`,
  );
});

test('the launcher icon is adaptive and can be themed', () => {
  expect(readText(sources, 'main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
    /<background.+<foreground.+<monochrome/s,
  );
});
