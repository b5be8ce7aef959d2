// Options for the react-native-android-widget config plugin.
// `name` must match `getProviderName` in src/phone/android/widgetRenderer.tsx.
const { widgets: iosWidgets } = require('./iosWidgetOptions');

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

module.exports = {
  fonts: [
    './node_modules/@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf',
    './node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
    './assets/fonts/icons.ttf',
  ],
  widgets: iosWidgets.map(({ name, displayName, description }) => ({
    name,
    label: displayName,
    description,
    previewImage: `./assets/widgetPreviews/${displayName.toLowerCase()}.png`,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};
