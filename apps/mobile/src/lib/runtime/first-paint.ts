import { createContext, use, useLayoutEffect } from "react";

import { isRunningInExpoGo } from "expo";
import { getLinkingURL } from "expo-linking";
import { useIsFocused } from "expo-router";
import { hide, setOptions } from "expo-splash-screen";

/** True for the Store that is drawn ahead of the router, where no router hook works. */
export const IsFirstPaintContext = createContext(false);

export function useIsFirstPaint(): boolean {
  return use(IsFirstPaintContext);
}

/** `useIsFocused` for the shared pieces, which the first paint draws too. */
export function useIsInFront(): boolean {
  // eslint-disable-next-line react-hooks/rules-of-hooks -- a tree never changes sides
  return !useIsFirstPaint() && useIsFocused();
}

/** In the app's own scheme, what follows two slashes is a screen and not a host. */
const NO_PATH = /^(\w+:\/*|https?:\/\/[^/]+\/?)([?#].*)?$/;

/** False when a link to another screen started the app. */
export function opensOnStore(): boolean {
  const link = getLinkingURL();
  return !link || NO_PATH.test(link);
}

export const EndFirstPaintContext = createContext(() => {});

/** Takes away whatever covers the calling screen: the splash, or the first paint. */
export function useUncover(): void {
  const endFirstPaint = use(EndFirstPaintContext);
  useLayoutEffect(() => {
    // Each new Android activity would fade its splash over the store for 400 ms.
    if (!isRunningInExpoGo()) setOptions({ duration: 0 });
    hide();
    endFirstPaint();
  }, [endFirstPaint]);
}
