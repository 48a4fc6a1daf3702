/** Stands in for the native side of expo-notifications. The library's own JavaScript runs on top of it. */
import { Platform } from 'react-native';

// jest-expo has no stand-ins for these, and the library cannot be imported without them.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({ __esModule: true, default: {} }));
// It registers for push, which this app doesn't use.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

const nativeModule = (name) => require(`expo-notifications/build/${name}`).default;

export const system = {
  pending: new Map(),
  shown: new Map(),
  channels: new Map(),
  categories: new Map(),
  permission: { status: 'granted', canAskAgain: true },
  /** What the member will answer when asked. */
  answer: { status: 'granted', canAskAgain: true },
  lastResponse: null,
  calls: [],
};

function fake(name, methods) {
  for (const [method, work] of Object.entries(methods)) {
    nativeModule(name)[method] = (...args) => {
      system.calls.push(method);
      return work(...args);
    };
  }
}

/** Android hands `data` back as text. */
function asReported(identifier, { data, ...content }, trigger) {
  const payload = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { identifier, content: { ...content, ...payload }, trigger };
}

fake('NotificationScheduler', {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (!(trigger?.timestamp > Date.now())) throw new Error('The date has passed');
    system.pending.set(identifier, asReported(identifier, content, trigger));
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void system.pending.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
});
fake('NotificationPresenterModule', {
  getPresentedNotificationsAsync: async () => [...system.shown.values()],
  dismissNotificationAsync: async (identifier) => void system.shown.delete(identifier),
});
fake('NotificationChannelManager', {
  setNotificationChannelAsync: async (id, channel) =>
    void (system.channels.has(id) || system.channels.set(id, channel)),
  getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
});
fake('NotificationCategoriesModule', {
  setNotificationCategoryAsync: async (id, actions) => void system.categories.set(id, actions),
});
fake('NotificationPermissionsModule', {
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: async () => (system.permission = system.answer),
});
fake('NotificationsEmitterModule', {
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
});
fake('BackgroundNotificationTasksModule', { registerTaskAsync: async () => null });

/** The dog's next notification. */
export function pendingFor(dogId) {
  return [...system.pending.values()]
    .filter(({ content }) => JSON.stringify(content).includes(dogId))
    .sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)[0];
}

/** Delivers the dog's next reminder, and returns what the system would report for a press on it. */
export function deliver(dogId, actionIdentifier) {
  const request = pendingFor(dogId);
  const { timestamp } = request.trigger;
  const notification = { request, date: Platform.OS === 'ios' ? timestamp / 1000 + 0.004 : timestamp };
  jest.setSystemTime(timestamp);
  system.pending.delete(request.identifier);
  system.shown.set(request.identifier, notification);
  return { notification, actionIdentifier };
}
