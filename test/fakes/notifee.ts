/** Replaces `@notifee/react-native`. The enum values are those of version 9. */
export function createNotifeeModule() {
  const pending = new Map();
  return {
    __esModule: true,
    AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3},
    AndroidImportance: {HIGH: 4},
    AndroidNotificationSetting: {DISABLED: 0, ENABLED: 1},
    AndroidStyle: {BIGTEXT: 1},
    AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1},
    EventType: {DISMISSED: 0, PRESS: 1},
    TriggerType: {TIMESTAMP: 0},
    default: {
      createChannel: jest.fn(),
      isChannelBlocked: jest.fn(),
      getNotificationSettings: jest.fn(),
      requestPermission: jest.fn(),
      getInitialNotification: jest.fn(),
      onForegroundEvent: jest.fn(),
      onBackgroundEvent: jest.fn(),
      createTriggerNotification: jest.fn(async (notification, trigger) =>
        pending.set(notification.id, {notification, trigger}),
      ),
      cancelTriggerNotification: async (id: string) => pending.delete(id),
      getTriggerNotifications: async () => [...pending.values()],
    },
  };
}
