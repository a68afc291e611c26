import { Platform } from "react-native";

// By name: a namespace import would load the module before the first screen.
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from "expo-notifications";

import { ALERT_KINDS, KIND_LABELS } from "@companion/core/alerts/alert";
import { SECOND } from "@companion/core/time";
import type {
  NotificationPermission,
  Notifier,
} from "@companion/sync/alerts/notifier";

/**
 * Even "at once" is scheduled a little ahead: on Android only a scheduled
 * notification replaces a pending one, and both systems refuse a past time.
 */
const SOONEST = 3 * SECOND;

/** Creating a channel again changes nothing that the player has set on it. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  const { HIGH, DEFAULT } = AndroidImportance;
  for (const kind of ALERT_KINDS) {
    await setNotificationChannelAsync(kind, {
      name: KIND_LABELS[kind].name,
      description: KIND_LABELS[kind].about,
      importance: kind === "wish" || kind === "lastCall" ? HIGH : DEFAULT,
    });
  }
}

/** Android reports "denied" before it has ever asked, so what counts is whether it can. */
function permissionOf({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows no prompt to an app that has no channel.
  await createChannels();
  return permissionOf(await requestPermissionsAsync());
}

/** Touches no native module until its first call. */
export function createNotifier(): Notifier {
  let hasChannels = false;
  return {
    async schedule(at, title, body, options = {}) {
      const { id, link, accountId, kind = "wish", isSilent = false } = options;
      if (!hasChannels) await createChannels();
      hasChannels = true;
      const date = Math.max(at, Date.now() + SOONEST);
      const identifier = await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          // iOS refuses a null here.
          data: { ...(link && { link }), ...(accountId && { accountId }) },
          sound: !isSilent,
          interruptionLevel: isSilent ? "passive" : "active",
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date,
          channelId: kind,
        },
      });
      // Android drops, with no error, one whose time passed on the way there.
      if (Platform.OS === "android" && Date.now() >= date)
        throw new Error("The notification came too late.");
      return identifier;
    },
    async cancel(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
    permission: async () => permissionOf(await getPermissionsAsync()),
    pending: async () =>
      (await getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      ),
  };
}
