import { type ConfigPlugin, withPodfile } from 'expo/config-plugins';
import assert from 'node:assert';

import type { MessagesTarget } from '../withMessagesExtension';

const APP_TARGET =
  /^target '\w+' do\n(?<pods>.+?use_react_native!.+?)\n+ +post_install do \|installer\|\n/ms;

// CocoaPods restricts every pod that an extension links, and React Native then fails to compile.
const ALLOW_APPLICATION_API = `    installer.pods_project.targets.flat_map(&:build_configurations).each do |configuration|
      configuration.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'No'
    end
`;

/** Gives the extension the same pods as the app, in a sibling target. */
const withPods: ConfigPlugin<MessagesTarget> = (config, { name }) =>
  withPodfile(config, (mod) => {
    const { contents } = mod.modResults;
    const opening = `target '${name}' do`;
    if (contents.includes(opening)) return mod;

    const pods = APP_TARGET.exec(contents)?.groups?.pods;
    assert(pods, "Expo's template changed: the Podfile has no target with a post_install hook");
    const relaxed = contents.replace(APP_TARGET, (upToHook) => upToHook + ALLOW_APPLICATION_API);
    mod.modResults.contents = `${relaxed}\n${opening}\n${pods}\nend\n`;
    return mod;
  });

export default withPods;
