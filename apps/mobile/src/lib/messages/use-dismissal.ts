import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { dismissMessage, type Message } from "./messages";

const SHOWN_FOR = 7000;

/** With a screen reader, a message that has an action stays until it is dismissed. */
export function useDismissal(message: Message | null): void {
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(dismissMessage, SHOWN_FOR);
    // A browser cannot tell, and always answers yes.
    if (message.action && Platform.OS !== "web")
      void AccessibilityInfo.isScreenReaderEnabled().then((isOn) => {
        if (isOn) clearTimeout(timer);
      });
    return () => clearTimeout(timer);
  }, [message]);
}
