import fs from 'node:fs';
import path from 'node:path';

import { readText, ROOT } from './project';

const installed = (...segments) => readText(ROOT, 'node_modules', ...segments);

/** A method's source, from its signature to the brace that closes it. */
function method(source, signature, closing) {
  expect(source).toContain(signature);
  const start = source.indexOf(signature);
  return source.slice(start, source.indexOf(closing, start));
}

test.each(fs.readdirSync(path.join(ROOT, 'patches')))('%s is for the installed version', (file) => {
  const parts = path.basename(file, '.patch').split('+');
  const version = parts.pop();
  expect(JSON.parse(installed(...parts, 'package.json')).version).toBe(version);
});

describe('AsyncStorage on iOS', () => {
  const source = installed('@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm');
  const body = (name) => method(source, `*)${name}`, '\n}\n');

  test('keeps a key whose file could not be read', () => {
    expect(body('_getValueForKey')).toMatch(/\*errorOut == nil\) \{[^}]+removeObjectForKey/);
  });

  test('reports an unparsable manifest instead of starting an empty one', () => {
    expect(body('_ensureSetup')).toMatch(/if \(!_manifest\) \{\s+return RCTMakeError[^;]+;\s+\}/);
  });

  test('does not serve a failed write from its cache', () => {
    expect(body('_writeEntry')).toMatch(/if \(error\) \{\s+\[RCTGetCache\(\) removeObjectForKey/);
  });

  test('rereads the manifest after failing to write it', () => {
    expect(body('_writeManifest')).toMatch(/if \(error\) \{[^}]+_haveSetup = NO;/);
  });
});

describe('AsyncStorage on Android', () => {
  const source = installed(
    '@react-native-async-storage/async-storage/android/src/main/java',
    'com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  );

  test('reports a database that will not open instead of deleting it', () => {
    const body = method(source, 'boolean ensureDatabase()', '\n  }\n');
    expect(body).not.toMatch(/deleteDatabase|throw last/);
    expect(body).toContain('return false;');
  });

  test('keeps a damaged database', () => {
    expect(source).toContain('DATABASE_VERSION, damaged -> {});');
  });
});

test('Skia draws in an extension whatever the application state', () => {
  expect(installed('@shopify/react-native-skia/apple/RNSkMetalCanvasProvider.mm')).toMatch(
    /UIApplicationStateBackground\) &&\s+!\[NSBundle.mainBundle.bundlePath hasSuffix:@".appex"\]/,
  );
});

test("Expo's pickers present from the controller that the drawer names", () => {
  const source = installed('expo-modules-core/ios/Utilities/Utilities.swift');
  expect(source).toContain('public static weak var extensionViewController');
  expect(source).toContain('var controller = Utilities.extensionViewController ??');
  expect(readText(ROOT, 'modules/messages-host/ios/DrawerViewController.swift')).toContain(
    'Utilities.extensionViewController = self',
  );
});

test('a photo is resized into sRGB on iOS', () => {
  expect(installed('expo-image-manipulator/ios/Transformers/ImageResizeTransformer.swift')).toMatch(
    /format.preferredRange = .standard\s+let renderer/,
  );
});
