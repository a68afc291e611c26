import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  setNotificationHandler,
  type NotificationResponse,
} from "expo-notifications";
import * as v from "valibot";

import { ID_PREFIX } from "@companion/core/alerts/ledger";

import type { AlertTarget } from "./open-alert";

const DataSchema = v.object({
  link: v.pipe(v.string(), v.regex(/^\/(?!\/)/)),
  accountId: v.nullish(v.string(), null),
});

/** Calls back for each tap, the one that started the app included. Returns the stop. */
export function listenForTaps(
  onTap: (target: AlertTarget) => void,
): () => void {
  // The open app docks an alert itself, so the system only lists it.
  setNotificationHandler({
    async handleNotification({ request }) {
      const isTest = !request.identifier.startsWith(ID_PREFIX);
      return {
        shouldShowBanner: isTest,
        shouldPlaySound: isTest,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });

  const take = (response: NotificationResponse | null): void => {
    if (!response) return;
    clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const data = v.safeParse(DataSchema, content.data);
    if (data.success) onTap({ id: identifier, ...data.output });
  };
  take(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
