import { PBXCopyFilesBuildPhase, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import fs from 'node:fs';
import path from 'node:path';

import { SETTINGS_LINK } from '@/constants/links';

import { prebuild, prebuiltProject, TEAM_ID } from './prebuilt';
import { readText, ROOT, runExpo } from './project';

const BUNDLE_PHASE = 'Bundle React Native code and images';
const PROJECT_FILE = 'Quipsake.xcodeproj/project.pbxproj';

const folder = prebuiltProject('ios');
const ios = path.join(folder, 'ios');
const readPlist = (file) => plist.parse(readText(ios, file));
const filesIn = (phase) => phase.getFileReferences().map((file) => file.getRealPath());
const bundlePhaseOf = (target) =>
  target.props.buildPhases.find((phase) => phase.props.name === BUNDLE_PHASE);
const settingsOf = (target, name) =>
  target.props.buildConfigurationList.props.buildConfigurations.find(
    ({ props }) => props.name === name,
  ).props.buildSettings;

let app;
let extension;
beforeAll(() => {
  [app, extension] = XcodeProject.open(path.join(ios, PROJECT_FILE)).rootObject.props.targets;
});

describe('the Messages target', () => {
  test('is a Messages extension whose principal class is in its sources', () => {
    expect(extension.props.productType).toBe('com.apple.product-type.app-extension.messages');
    expect(readPlist(settingsOf(extension, 'Release').INFOPLIST_FILE).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.message-payload-provider',
      NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).MessagesViewController',
    });
    const [source] = filesIn(extension.getSourcesBuildPhase());
    expect(readText(source)).toContain('class MessagesViewController');
  });

  test.each(['Debug', 'Release'])(
    'is signed like the app and uses its frameworks in %s',
    (name) => {
      const { PRODUCT_BUNDLE_IDENTIFIER, IPHONEOS_DEPLOYMENT_TARGET } = settingsOf(app, name);
      expect(settingsOf(extension, name)).toMatchObject({
        PRODUCT_NAME: 'QuipsakeMessages',
        PRODUCT_BUNDLE_IDENTIFIER: `${PRODUCT_BUNDLE_IDENTIFIER}.messages`,
        DEVELOPMENT_TEAM: TEAM_ID,
        IPHONEOS_DEPLOYMENT_TARGET,
        APPLICATION_EXTENSION_API_ONLY: 'YES',
        LD_RUNPATH_SEARCH_PATHS: ['$(inherited)', '@executable_path/../../Frameworks'],
      });
    },
  );

  test("is built first, and embedded before the app's bundle phase", () => {
    expect(app.getDependencyForTarget(extension)).toBeDefined();
    const embedding = app.getBuildPhase(PBXCopyFilesBuildPhase);
    expect(embedding.props.dstSubfolderSpec).toBe(13);
    expect(embedding.includesFile(extension.props.productReference)).toBe(true);
    const { buildPhases } = app.props;
    expect(buildPhases.indexOf(embedding)).toBeLessThan(buildPhases.indexOf(bundlePhaseOf(app)));
  });

  test('bundles the app under the name that its Swift loads', () => {
    const { BUNDLE_NAME, ENTRY_FILE } = settingsOf(extension, 'Release');
    const [source] = filesIn(extension.getSourcesBuildPhase());
    expect(bundlePhaseOf(extension).props.shellScript).toContain('react-native-xcode.sh');
    expect(ENTRY_FILE).toBeUndefined();
    expect(BUNDLE_NAME).not.toBe('main');
    expect(readText(source)).toContain(`forResource: "${BUNDLE_NAME}"`);
  });

  test('writes a source map, which keeps debug tables out of its bytecode', () => {
    expect(settingsOf(extension, 'Release').SOURCEMAP_FILE).toMatch(/^\$\(SRCROOT\)\/.+\.map$/);
  });

  test("has the app's pods, which may use application APIs and are built from source", () => {
    const [, appPods, extensionPods] = readText(ios, 'Podfile').split(/^target '\w+' do$/m);
    expect(readText(ios, 'Podfile')).toContain(`target '${extension.props.name}' do`);
    expect(extensionPods).toMatch(/use_expo_modules!.+use_native_modules!.+use_react_native!/s);
    expect(extensionPods).not.toContain('post_install');
    expect(appPods).toMatch(/post_install.+APPLICATION_EXTENSION_API_ONLY'\] = 'No'/s);
    expect(JSON.parse(readText(ios, 'Podfile.properties.json'))).toMatchObject({
      EXPO_USE_PRECOMPILED_MODULES: 'false',
    });
  });

  test('autolinks the Messages module, and nothing that fetches code', () => {
    const resolved = runExpo(folder, 'autolinking', ['resolve', '--platform', 'apple', '--json']);
    const pods = JSON.parse(resolved).modules.flatMap((module) => module.pods);
    const names = pods.map(({ podName }) => podName);
    expect(names).toEqual(expect.arrayContaining(['MessagesHost', 'ExpoContacts']));
    expect(names.filter((name) => /update|dev.?(client|launcher)/i.test(name))).toEqual([]);
  });

  test('has an opaque icon of the right size in every slot', () => {
    const [catalog] = filesIn(extension.getResourcesBuildPhase());
    const name = settingsOf(extension, 'Release').ASSETCATALOG_COMPILER_APPICON_NAME;
    const iconSet = path.join(catalog, `${name}.stickersiconset`);
    const icons = JSON.parse(readText(iconSet, 'Contents.json')).images.map((image) => {
      const png = fs.readFileSync(path.join(iconSet, image.filename));
      const isOpaque = png[25] === 2;
      expect(isOpaque).toBe(true);
      return `${image.idiom} ${image.size}@${image.scale} ${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`;
    });
    expect(icons).toEqual([
      'iphone 29x29@2x 58x58',
      'iphone 29x29@3x 87x87',
      'iphone 60x45@2x 120x90',
      'iphone 60x45@3x 180x135',
      'ipad 29x29@2x 58x58',
      'ipad 67x50@2x 134x100',
      'ipad 74x55@2x 148x110',
      'universal 27x20@2x 54x40',
      'universal 27x20@3x 81x60',
      'universal 32x24@2x 64x48',
      'universal 32x24@3x 96x72',
      'ios-marketing 1024x768@1x 1024x768',
    ]);
  });
});

describe('the container', () => {
  test('runs the signpost in debug and release builds', () => {
    const { ENTRY_FILE } = settingsOf(app, 'Release');
    expect(readText(ROOT, ENTRY_FILE)).toContain('Signpost');
    expect(readText(ios, 'Quipsake/AppDelegate.swift')).toContain(
      `forBundleRoot: "${path.parse(ENTRY_FILE).name}"`,
    );
  });

  test('answers the Settings link, in a scene', () => {
    const info = readPlist('Quipsake/Info.plist');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(SETTINGS_LINK.split(':')[0]);
    expect(info).toHaveProperty('UIApplicationSceneManifest');
  });
});

describe.each(['Quipsake', 'QuipsakeMessages'])('the privacy of %s', (name) => {
  test('asks for contacts and adding photos alone, in its own words', () => {
    const texts = Object.entries(readPlist(`${name}/Info.plist`)).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(texts)).toEqual({
      NSContactsUsageDescription: expect.stringMatching(/^Quipsake suggests names/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Quipsake adds the cards/),
    });
  });

  test('ships a manifest that declares no collection and no tracking', () => {
    const target = [app, extension].find(({ props }) => props.name === name);
    const manifest = filesIn(target.getResourcesBuildPhase()).find((file) =>
      file.endsWith('PrivacyInfo.xcprivacy'),
    );
    expect(plist.parse(readText(manifest))).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });
});

describe('prebuilding over the generated project', () => {
  test('adds nothing twice', () => {
    prebuild(folder, 'ios', '--no-clean');
    expect(readText(ios, 'Podfile').match(/^target /gm)).toHaveLength(2);
    expect(readText(ios, PROJECT_FILE).match(/isa = PBXNativeTarget/g)).toHaveLength(2);
    const { targets } = XcodeProject.open(path.join(ios, PROJECT_FILE)).rootObject.props;
    expect(settingsOf(targets[1], 'Release')).toEqual(settingsOf(extension, 'Release'));
  });

  test("fails loudly when Expo's template has another shape", () => {
    fs.writeFileSync(path.join(ios, 'Podfile'), "target 'Quipsake' do\n  use_expo!\nend\n");
    expect(() => prebuild(folder, 'ios', '--no-clean')).toThrow("Expo's template changed");
  });
});
