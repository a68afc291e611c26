import { useEffect, useEffectEvent, type ReactElement } from "react";

import { SECOND } from "@companion/core/time";
import { useNow } from "@/lib/time/use-clock";

import Notice from "./Notice";

const REASON = "Riot asked the app to slow down.";

/** Counts down Riot's wait, and retries when it ends. */
export default function RateLimitNotice({
  retryAt,
  onRetry,
}: {
  retryAt: number;
  onRetry(): void;
}): ReactElement {
  const seconds = Math.ceil((retryAt - useNow(SECOND)) / SECOND);
  const isOver = seconds <= 0;
  const retry = useEffectEvent(onRetry);
  useEffect(() => {
    if (isOver) retry();
  }, [isOver]);

  const next = isOver ? "Trying again…" : `Trying again in ${seconds} s.`;
  return (
    <Notice
      icon="timer-sand"
      text={`${REASON} ${next}`}
      spokenText={`${REASON} It will try again shortly.`}
    />
  );
}
