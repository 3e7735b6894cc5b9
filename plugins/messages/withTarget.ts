import {
  type PBXNativeTarget,
  PBXShellScriptBuildPhase,
  XCBuildConfiguration,
  XCConfigurationList,
  XcodeProject,
} from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { type ConfigPlugin, IOSConfig, withFinalizedMod } from 'expo/config-plugins';
import assert from 'node:assert';
import fs from 'node:fs/promises';

import type { MessagesTarget } from '../withMessagesExtension';

const CONTROLLER = '../../modules/messages-host/extension/MessagesViewController.swift';
const BUNDLE_PHASE = 'Bundle React Native code and images';

function configurationLike(app: XCBuildConfiguration, name: string) {
  const { PRODUCT_BUNDLE_IDENTIFIER, DEVELOPMENT_TEAM, ...inherited } = app.props.buildSettings;
  const buildSettings = {
    ...(DEVELOPMENT_TEAM && { DEVELOPMENT_TEAM }),
    APPLICATION_EXTENSION_API_ONLY: 'YES' as const,
    ASSETCATALOG_COMPILER_APPICON_NAME: 'iMessage App Icon',
    // Under the app's bundle name, the two targets would race for one file.
    BUNDLE_NAME: 'drawer',
    INFOPLIST_FILE: `${name}/Info.plist`,
    IPHONEOS_DEPLOYMENT_TARGET: inherited.IPHONEOS_DEPLOYMENT_TARGET,
    LD_RUNPATH_SEARCH_PATHS: ['$(inherited)', '@executable_path/../../Frameworks'],
    OTHER_LDFLAGS: inherited.OTHER_LDFLAGS,
    PRODUCT_BUNDLE_IDENTIFIER: `${PRODUCT_BUNDLE_IDENTIFIER}.messages`,
    PRODUCT_NAME: name,
    SKIP_INSTALL: 'YES' as const,
    // Hermes then leaves its debug tables out of the bytecode, as it does on Android.
    SOURCEMAP_FILE: '$(SRCROOT)/drawer.jsbundle.map',
    SWIFT_VERSION: inherited.SWIFT_VERSION,
    TARGETED_DEVICE_FAMILY: inherited.TARGETED_DEVICE_FAMILY,
  };
  return XCBuildConfiguration.create(app.getXcodeProject(), {
    name: app.props.name,
    buildSettings,
  });
}

function createExtension(app: PBXNativeTarget, name: string) {
  const project = app.getXcodeProject();
  const { buildConfigurations, defaultConfigurationName } = app.props.buildConfigurationList.props;
  return project.rootObject.createNativeTarget({
    name,
    productName: name,
    productType: 'com.apple.product-type.app-extension.messages',
    productReference: project.rootObject
      .ensureProductGroup()
      .createNewProductRefForTarget(name, 'appExtension'),
    buildConfigurationList: XCConfigurationList.create(project, {
      defaultConfigurationName,
      buildConfigurations: buildConfigurations.map((each) => configurationLike(each, name)),
    }),
  });
}

function addFiles(app: PBXNativeTarget, extension: PBXNativeTarget) {
  const privacyManifest = app
    .getResourcesBuildPhase()
    .getFileReferences()
    .find((file) => file?.props.path?.endsWith('PrivacyInfo.xcprivacy'));
  assert(privacyManifest, "Expo's template changed: the app has no privacy manifest");

  const { mainGroup } = app.getXcodeProject().rootObject.props;
  const group = mainGroup.createGroup({ path: extension.props.name });
  extension.getSourcesBuildPhase().createFile({ fileRef: group.createFile({ path: CONTROLLER }) });
  extension.ensureFrameworks(['Messages']);
  for (const fileRef of [group.createFile({ path: 'Assets.xcassets' }), privacyManifest]) {
    extension.getResourcesBuildPhase().createFile({ fileRef });
  }
}

function bundleAndEmbed(app: PBXNativeTarget, extension: PBXNativeTarget) {
  const phases = [...app.props.buildPhases];
  const bundling = phases
    .filter((phase) => PBXShellScriptBuildPhase.is(phase))
    .find((phase) => phase.props.name === BUNDLE_PHASE);
  assert(bundling, `Expo's template changed: the app has no "${BUNDLE_PHASE}" phase`);
  extension.createBuildPhase(PBXShellScriptBuildPhase, { ...bundling.props });

  app.addDependency(extension);
  const fileRef = extension.props.productReference;
  assert(fileRef);
  const embedding = app.getCopyBuildPhaseForTarget(extension);
  embedding.createFile({ fileRef, settings: { ATTRIBUTES: ['RemoveHeadersOnCopy'] } });
  // Xcode reports a dependency cycle when embedding comes after a script with no outputs.
  phases.splice(phases.indexOf(bundling), 0, embedding);
  app.props.buildPhases = phases;
}

/** Adds the extension to the Xcode project, once every other plugin is done with it. */
const withTarget: ConfigPlugin<MessagesTarget> = (config, { name }) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const file = IOSConfig.Paths.getPBXProjectPath(mod.modRequest.projectRoot);
      const project = XcodeProject.open(file);
      if (project.rootObject.props.targets.some(({ props }) => props.name === name)) return mod;

      const app = project.rootObject.getMainAppTarget();
      assert(app, "Expo's template changed: the project has no app target");
      const extension = createExtension(app, name);
      addFiles(app, extension);
      bundleAndEmbed(app, extension);
      await fs.writeFile(file, build(project.toJSON()));
      return mod;
    },
  ]);

export default withTarget;
