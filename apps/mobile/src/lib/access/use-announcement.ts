import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has a phone's screen reader say `text`, once it has finished what it is saying. */
export function announce(text: string): void {
  if (Platform.OS !== "web")
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
}

/**
 * Says `text` each time it changes, but not at first. iOS has no live regions,
 * so this stands in for them on both phones; spread the result for a browser.
 */
export function useAnnouncement(text: string | null | undefined): {
  "aria-live"?: "polite";
} {
  const last = useRef(text);
  useEffect(() => {
    if (text && text !== last.current) announce(text);
    last.current = text;
  }, [text]);
  return Platform.OS === "web" ? { "aria-live": "polite" } : {};
}
