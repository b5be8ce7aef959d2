// Adds the config plugins to app.json, which stays JSON because the About screen imports it.
const androidWidgetOptions = require('./plugins/androidWidgetOptions');
const iosWidgetOptions = require('./plugins/iosWidgetOptions');

// Gradle resolves this path from android/app.
const NOTIFEE_MAVEN_DIRECTORY = '../../node_modules/@notifee/react-native/android/libs';

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    'expo-font',
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: './assets/identity/splash.png', imageWidth: 180, backgroundColor: '#050B1C' },
    ],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY] } }],
    './plugins/withoutIosBackup',
    './plugins/withLatestIntent',
    // Mods run in reverse order, so these two precede the plugins whose output they change.
    './plugins/withoutPushEntitlement',
    './plugins/withWidgetConfigurationActivity',
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
    [
      './plugins/withAndroidSourceFile',
      {
        source: 'assets/identity/notification-icon.png',
        destination: 'main/res/drawable-xxxhdpi/notification_icon.png',
      },
    ],
    [
      './plugins/withAndroidSourceFile',
      { source: 'plugins/releaseManifest.xml', destination: 'release/AndroidManifest.xml' },
    ],
  ],
});
