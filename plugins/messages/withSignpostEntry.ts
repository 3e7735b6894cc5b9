import {
  type ConfigPlugin,
  IOSConfig,
  withAppDelegate,
  withXcodeProject,
} from 'expo/config-plugins';
import assert from 'node:assert';

const ENTRY = 'signpost';
const METRO_ROOT = /(?<=jsBundleURL\(forBundleRoot: ")[^"]+/;

const withDebugEntry: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    assert.match(contents, METRO_ROOT, "Expo's template changed: AppDelegate names no bundle root");
    mod.modResults.contents = contents.replace(METRO_ROOT, ENTRY);
    return mod;
  });

const withReleaseEntry: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const [, app] = IOSConfig.Target.findFirstNativeTarget(mod.modResults);
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      mod.modResults,
      app.buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations) buildSettings.ENTRY_FILE = `${ENTRY}.ts`;
    return mod;
  });

/** The container runs signpost.ts, so it carries no second copy of the app. */
const withSignpostEntry: ConfigPlugin = (config) => withReleaseEntry(withDebugEntry(config));

export default withSignpostEntry;
