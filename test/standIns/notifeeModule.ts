/** Stands in for Notifee's native module, so that its JavaScript runs unmodified. */
export function createNotifeeModule() {
  const triggers = new Map();
  const nativeModule = {
    triggers,
    settings: { authorizationStatus: 1, android: { alarm: 1 }, ios: {} },
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => nativeModule.settings,
    requestPermission: jest.fn(async () => nativeModule.settings),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    openAlarmPermissionSettings: jest.fn().mockResolvedValue(undefined),
    async createTriggerNotification(notification, trigger) {
      triggers.set(notification.id, { notification, trigger });
    },
    getTriggerNotificationIds: async () => [...triggers.keys()],
    cancelTriggerNotification: async (id) => triggers.delete(id),
    cancelDisplayedNotification: async () => undefined,
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => triggers.delete(id)),
  };
  return nativeModule;
}
