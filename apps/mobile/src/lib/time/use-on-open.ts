import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { focusManager } from "@tanstack/react-query";

/**
 * Runs on mount, whenever the app comes to the front, and when the demo passes a
 * reset. It does not run when the system starts the app in the background.
 */
export function useOnOpen(onOpen: () => void): void {
  const run = useEffectEvent(onOpen);
  useEffect(() => {
    if (AppState.currentState !== "background") run();
    return focusManager.subscribe((isFocused) => isFocused && run());
  }, []);
}
