// The system's side of notifications and tasks, over the test phone's notifier.
const { device } = require("./native");

const system = {};
/** Defined when the app's code loads, so they outlast a test. */
const tasks = new Map();

function resetSystem() {
  Object.assign(system, {
    channels: new Map(),
    registered: new Map(),
    tapListeners: new Set(),
    lastTap: null,
    handler: null,
    answer: "granted",
    prompts: 0,
    isRestricted: false,
  });
}

const notifier = () => device.phone.notifier;

const permission = async () => ({
  granted: notifier().granted === "granted",
  canAskAgain: notifier().granted !== "denied",
});

const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: async (id, channel) =>
    void system.channels.set(id, channel),
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    system.prompts++;
    notifier().granted = system.answer;
    return permission();
  },
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (trigger.date <= Date.now()) throw new Error("The date has passed.");
    return notifier().schedule(trigger.date, content.title, content.body, {
      id: identifier,
      kind: trigger.channelId,
      isSilent: !content.sound,
      ...content.data,
    });
  },
  cancelScheduledNotificationAsync: async (id) =>
    void notifier().scheduled.delete(id),
  dismissNotificationAsync: async (id) => void notifier().tray.delete(id),
  getAllScheduledNotificationsAsync: async () =>
    (await notifier().pending()).map((identifier) => ({ identifier })),
  setNotificationHandler: (handler) => void (system.handler = handler),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
};

const taskManager = { defineTask: (name, task) => void tasks.set(name, task) };

const backgroundTask = {
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: async () => (system.isRestricted ? 1 : 2),
  async registerTaskAsync(name, options) {
    if (!tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    system.registered.set(name, options);
  },
  unregisterTaskAsync: async (name) => void system.registered.delete(name),
};

/** Runs what the app has registered. Resolves with each task's result. */
function runRegisteredTasks() {
  return Promise.all(
    [...system.registered.keys()].map((name) => tasks.get(name)({})),
  );
}

function tapNotification({ id, link, accountId }) {
  const request = { identifier: id, content: { data: { link, accountId } } };
  const tap = { notification: { request } };
  system.lastTap = tap;
  system.tapListeners.forEach((listener) => listener(tap));
}

module.exports = {
  system,
  resetSystem,
  notifications,
  taskManager,
  backgroundTask,
  runRegisteredTasks,
  tapNotification,
};
