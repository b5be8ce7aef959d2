/** Stands in for the native module of react-native-android-widget, and for the Home screen. */
export function createAndroidLauncher() {
  const widgetInfos = new Map();
  const launcher = {
    /** The last view tree drawn for each widget id. */
    trees: new Map(),
    /** The result of the configuration screen for each widget id. */
    configurationResults: new Map(),

    placeWidget(widgetName: string, size = { width: 336, height: 200 }) {
      const widgetInfo = { widgetName, widgetId: widgetInfos.size + 1, ...size };
      widgetInfos.set(widgetInfo.widgetId, widgetInfo);
      return widgetInfo;
    },
    resizeWidget(widgetId: number, size: { width: number; height: number }) {
      widgetInfos.set(widgetId, { ...widgetInfos.get(widgetId), ...size });
    },

    nativeModule: {
      getWidgetInfo: async (widgetName: string) =>
        [...widgetInfos.values()].filter((widgetInfo) => widgetInfo.widgetName === widgetName),
      drawWidgetById({ light }, _widgetName: string, widgetId: number) {
        launcher.trees.set(widgetId, light);
      },
      finishWidgetConfiguration(widgetId: number, result: string) {
        launcher.configurationResults.set(widgetId, result);
      },
    },
  };
  return launcher;
}
