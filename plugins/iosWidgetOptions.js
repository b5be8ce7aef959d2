// Options for the expo-widgets config plugin. `name` and the slot values must match
// src/phone/ios/widgetNames.ts, which the app config cannot import because it is TypeScript.
const SLOT_COUNT = 8;
const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium'];
const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

function defineWidget({ kindName, description, supportedFamilies }) {
  const slotOptions = Array.from({ length: SLOT_COUNT }, (_, index) => ({
    name: `${kindName} ${index + 1}`,
    value: `${kindName.toLowerCase()}_${index + 1}`,
  }));
  return {
    name: `${kindName}Widget`,
    displayName: kindName,
    description,
    ios: {
      supportedFamilies,
      // The star field reaches the edges; the layouts add their own padding.
      contentMarginsDisabled: true,
      configuration: {
        title: kindName,
        parameters: {
          slot: {
            title: 'Saved widget',
            type: 'enum',
            values: slotOptions,
            default: slotOptions[0].value,
          },
        },
      },
    },
  };
}

module.exports = {
  bundleIdentifier: 'app.othernoon.widgets',
  groupIdentifier: 'group.app.othernoon',
  widgets: [
    defineWidget({
      kindName: 'Dial',
      description: 'The solar time on a world of your choice.',
      supportedFamilies: [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES],
    }),
    defineWidget({
      kindName: 'Orbit',
      description: 'Where a planet is, and how long its light takes to reach you.',
      supportedFamilies: HOME_SCREEN_FAMILIES,
    }),
    defineWidget({
      kindName: 'Timer',
      description: 'Start a focus session in another world’s minutes.',
      supportedFamilies: HOME_SCREEN_FAMILIES,
    }),
  ],
};
