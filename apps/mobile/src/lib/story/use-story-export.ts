import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from "react";
import type { View } from "react-native";

import { Failure } from "@companion/core/failure";
import { SECOND } from "@companion/core/time";
import { showFailure } from "@/lib/messages/messages";

import { shareStory } from "./share-story";

/** Time for the last picture to reach the screen after it reports in. */
const SETTLE = 150;
const PATIENCE = 20 * SECOND;

/** Shares the view once every picture that called `hold` has let go. */
export function useStoryExport(
  name: string,
  onDone: () => void,
): { view: RefObject<View | null>; hold(): () => void } {
  const view = useRef<View>(null);
  const [holds, setHolds] = useState(0);
  const [isDrawn, setIsDrawn] = useState(false);
  const hold = useCallback(() => {
    setHolds((count) => count + 1);
    return () => setHolds((count) => count - 1);
  }, []);

  const giveUp = useEffectEvent(() => {
    const message = "The pictures did not load. Check your network and retry.";
    showFailure(new Failure("timeout", { message }));
    onDone();
  });
  const isWaiting = holds > 0;
  useEffect(() => {
    if (isDrawn) return;
    const timer = isWaiting
      ? setTimeout(giveUp, PATIENCE)
      : setTimeout(() => setIsDrawn(true), SETTLE);
    return () => clearTimeout(timer);
  }, [isDrawn, isWaiting]);

  const share = useEffectEvent((drawn: View, signal: AbortSignal) => {
    void shareStory(drawn, name, signal)
      .catch((error: unknown) => signal.aborted || showFailure(error))
      .finally(onDone);
  });
  useEffect(() => {
    if (!isDrawn || !view.current) return;
    const leaving = new AbortController();
    share(view.current, leaving.signal);
    return () => leaving.abort();
  }, [isDrawn]);

  return { view, hold };
}
