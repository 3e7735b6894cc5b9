import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** AsyncStorage on Android holds 6 MB in all unless told otherwise. */
const withStorageCap: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });

export default withStorageCap;
