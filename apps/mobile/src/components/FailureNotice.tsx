import type { ReactElement } from "react";

import { router } from "expo-router";

import { toFailure, type FailureKind } from "@companion/core/failure";
import { useAnnouncement } from "@/lib/access/use-announcement";
import { useIsInFront } from "@/lib/runtime/first-paint";

import type { IconName } from "./Icon";
import Notice from "./Notice";
import RateLimitNotice from "./RateLimitNotice";

const ICONS: Partial<Record<FailureKind, IconName>> = {
  offline: "wifi-off",
  maintenance: "wrench",
};

/** Says why a request failed, and offers what would help. Null shows nothing. */
export default function FailureNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement | null {
  useAnnouncement(useIsInFront() && error ? toFailure(error).message : null);
  if (!error) return null;
  const { kind, message, retryAt } = toFailure(error);
  if (retryAt) return <RateLimitNotice retryAt={retryAt} onRetry={onRetry} />;
  const action =
    kind === "signed-out"
      ? { label: "Sign in again", onPress: () => router.push("/sign-in") }
      : { label: "Retry", onPress: onRetry };
  return (
    <Notice
      icon={ICONS[kind] ?? "alert-circle-outline"}
      text={message}
      action={action}
    />
  );
}
