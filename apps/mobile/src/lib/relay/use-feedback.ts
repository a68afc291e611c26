import { useState } from "react";

import { useMutation, useQuery } from "@tanstack/react-query";

import { PROPOSALS, type Feature } from "@companion/core/relay/features";
import {
  refreshFeatures,
  sendFeedback,
  vote,
} from "@companion/sync/relay/feedback";
import {
  draftRecord,
  featuresRecord,
  relayRecord,
} from "@companion/sync/relay/records";
import { APP_VERSION } from "@/lib/device/app-version";
import { showFailure, showMessage } from "@/lib/messages/messages";
import { useRecord } from "@/lib/records/use-record";

import { useRelay } from "./use-relay";

/** The relay's list with its totals, or the app's own until the relay has been used. */
export function useFeatures(): {
  features: Feature[];
  error: unknown;
  refresh(): Promise<unknown>;
} {
  const relay = useRelay();
  const hasIdentity = useRecord(relayRecord)?.hasIdentity;
  const { error, refetch } = useQuery({
    queryKey: ["relay", "features", hasIdentity],
    queryFn: () => refreshFeatures(relay).then(() => null),
    enabled: hasIdentity === true,
  });
  const features =
    useRecord(featuresRecord) ??
    PROPOSALS.map((proposal) => ({ ...proposal, votes: null, voted: false }));
  return { features, error, refresh: refetch };
}

export function useVote({ id, voted }: Feature): {
  toggle(): void;
  isPending: boolean;
} {
  const relay = useRelay();
  const { mutate, isPending } = useMutation({
    mutationFn: (next: boolean) => vote(relay, id, next),
  });
  return { toggle: () => mutate(!voted), isPending };
}

/** Every change is saved, so the text outlives a failure, leaving the screen and a kill. */
export function useFeedbackForm(): {
  text: string;
  setText(text: string): void;
  send(): void;
  isSending: boolean;
  error: Error | null;
} {
  const relay = useRelay();
  const draft = useRecord(draftRecord) ?? "";
  // Storage is too slow to drive a text box, so what was typed is shown first.
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? draft;
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => sendFeedback(relay, text, APP_VERSION),
    onSuccess() {
      setTyped(null);
      showMessage({ text: "Feedback sent. Thank you." });
    },
    // The form shows it beside the field.
    onError() {},
  });
  return {
    text,
    setText(next) {
      setTyped(next);
      reset();
      relay.sync.records.write(draftRecord, next).catch(showFailure);
    },
    send: mutate,
    isSending: isPending,
    error,
  };
}
