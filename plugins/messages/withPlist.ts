import plist from '@expo/plist';
import { type ConfigPlugin, IOSConfig, withFinalizedMod } from 'expo/config-plugins';
import assert from 'node:assert';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { MessagesTarget } from '../withMessagesExtension';

// The store wants equal versions, iOS looks for a permission's text in both bundles, and React
// Native reads its settings from the bundle it runs in.
const SHARED_KEYS = [
  'CADisableMinimumFrameDurationOnPhone',
  'CFBundleDevelopmentRegion',
  'CFBundleDisplayName',
  'CFBundleExecutable',
  'CFBundleInfoDictionaryVersion',
  'CFBundleName',
  'CFBundleShortVersionString',
  'CFBundleVersion',
  'NSAppTransportSecurity',
  'NSContactsUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'RCTMetroPort',
  'UIViewControllerBasedStatusBarAppearance',
];

const OWN_ENTRIES = {
  CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
  CFBundlePackageType: 'XPC!',
  NSExtension: {
    NSExtensionPointIdentifier: 'com.apple.message-payload-provider',
    NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).MessagesViewController',
  },
};

/** Writes the extension's Info.plist, once every other plugin is done with the app's. */
const withPlist: ConfigPlugin<MessagesTarget> = (config, { name }) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const appPlistPath = IOSConfig.Paths.getInfoPlistPath(projectRoot);
      const app: Record<string, unknown> = plist.parse(await fs.readFile(appPlistPath, 'utf8'));
      const shared = SHARED_KEYS.map((key) => {
        assert(key in app, `Expo's template changed: the app's Info.plist has no ${key}`);
        return [key, app[key]];
      });
      await fs.writeFile(
        path.join(platformProjectRoot, name, 'Info.plist'),
        plist.build({ ...Object.fromEntries(shared), ...OWN_ENTRIES }),
      );
      return mod;
    },
  ]);

export default withPlist;
