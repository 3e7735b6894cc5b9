import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const FORGET_REPLAYED_INTENT = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.action = android.content.Intent.ACTION_MAIN`;

/** Android reopens a task with the intent that began it, and expo-sharing takes that for a new share. */
const withFreshShares: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'fresh-shares',
      src: mod.modResults.contents,
      newSrc: FORGET_REPLAYED_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withFreshShares;
