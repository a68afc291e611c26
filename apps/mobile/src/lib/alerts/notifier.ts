import { Platform } from "react-native";

import * as Notifications from "expo-notifications";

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
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const kind of ALERT_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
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
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows no prompt to an app that has no channel.
  await createChannels();
  return permissionOf(await Notifications.requestPermissionsAsync());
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
      const identifier = await Notifications.scheduleNotificationAsync({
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
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: kind,
        },
      });
      // Android drops, with no error, one whose time passed on the way there.
      if (Date.now() >= date)
        throw new Error("The notification came too late.");
      return identifier;
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    permission: async () =>
      permissionOf(await Notifications.getPermissionsAsync()),
    pending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      ),
  };
}
