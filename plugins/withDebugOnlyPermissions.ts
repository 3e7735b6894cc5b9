import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

/** Takes permissions that Metro needs out of Android release builds, whichever library asks. */
const withDebugOnlyPermissions: ConfigPlugin<string[]> = (config, permissions) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': permissions.map((name) => ({
              $: { 'android:name': name, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return mod;
    },
  ]);

export default withDebugOnlyPermissions;
