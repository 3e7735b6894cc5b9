import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

export interface MessagesTarget {
  /** Also the Swift module's name, so a plain identifier, and not `Messages`. */
  name: string;
  /** A 1024×768 picture. */
  icon: string;
}

// Named by path: Expo compiles a TypeScript plugin that it loads itself, but not one imported here.
const STEPS = ['withSignpostEntry', 'withPods', 'withIcons', 'withPlist', 'withTarget'];

/** Puts the app in a Messages extension, and the signpost in its container. */
const withMessagesExtension: ConfigPlugin<Pick<MessagesTarget, 'icon'>> = (config, { icon }) => {
  const target: MessagesTarget = { name: `${config.name}Messages`, icon };
  return withPlugins(
    config,
    STEPS.map((step) => [`./plugins/messages/${step}`, target]),
  );
};

export default withMessagesExtension;
