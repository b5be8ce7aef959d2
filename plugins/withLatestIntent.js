const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * Makes `Linking.getInitialURL` return the latest link. Android restores a killed app that is
 * still in Recents with its original intent, and delivers a widget's link to `onNewIntent` before
 * JavaScript can listen.
 */
module.exports = function withLatestIntent(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'latest-intent',
      src: modConfig.modResults.contents,
      newSrc: ON_NEW_INTENT,
      anchor: /^class MainActivity\b/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });
};
