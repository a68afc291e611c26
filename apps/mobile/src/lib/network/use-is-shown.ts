import { startTransition, useCallback, useState } from "react";

import { useFocusEffect } from "expo-router";

/**
 * For enabling a screen's requests. Unlike `useIsFocused`, it does not render
 * the whole screen again inside the tap that leaves it.
 */
export function useIsShown(): boolean {
  const [isShown, setIsShown] = useState(false);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsShown(true));
      return () => startTransition(() => setIsShown(false));
    }, []),
  );
  return isShown;
}
