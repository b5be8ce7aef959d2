const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidSourceFile = require('./withAndroidSourceFile');

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Without `configChanges`, a rotation recreates the activity and discards the selection. */
function withMainActivityConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = modConfig.modResults;
    const activity = getMainApplicationOrThrow(manifest).activity.find(
      ({ $ }) => $['android:name'] === '.WidgetConfigurationActivity',
    );
    activity.$['android:configChanges'] =
      getMainActivityOrThrow(manifest).$['android:configChanges'];
    return modConfig;
  });
}

/** Replaces the activity that the react-native-android-widget plugin generates. */
module.exports = function withWidgetConfigurationActivity(config) {
  return withAndroidSourceFile(withMainActivityConfigChanges(config), {
    source: 'plugins/WidgetConfigurationActivity.java',
    destination: 'main/java/app/othernoon/WidgetConfigurationActivity.java',
  });
};
