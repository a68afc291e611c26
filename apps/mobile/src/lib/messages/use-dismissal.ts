import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { dismissMessage, useMessages, type Message } from "./messages";

const SHOWN_FOR = 7000;
const timed = new WeakSet<Message>();

/**
 * Counts from when a message is first shown, whichever screens it is shown on.
 * With a screen reader, one that has an action stays until it is dismissed.
 */
export function useDismissal(message: Message | null): void {
  useEffect(() => {
    if (!message || timed.has(message)) return;
    timed.add(message);
    const timer = setTimeout(() => {
      if (useMessages.getState().message === message) dismissMessage();
    }, SHOWN_FOR);
    // A browser cannot tell, and always answers yes.
    if (message.action && Platform.OS !== "web")
      void AccessibilityInfo.isScreenReaderEnabled().then((isOn) => {
        if (isOn) clearTimeout(timer);
      });
  }, [message]);
}
