import { createContext, use, useLayoutEffect } from "react";

import { getLinkingURL } from "expo-linking";
import { useIsFocused } from "expo-router";
import { hide } from "expo-splash-screen";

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

/** False when a link to another screen started the app. */
export function opensOnStore(): boolean {
  const link = getLinkingURL();
  return !link || new URL(link).pathname.length <= 1;
}

export const EndFirstPaintContext = createContext(() => {});

/** Takes away whatever covers the calling screen: the splash, or the first paint. */
export function useUncover(): void {
  const endFirstPaint = use(EndFirstPaintContext);
  useLayoutEffect(() => {
    hide();
    endFirstPaint();
  }, [endFirstPaint]);
}
