import type { ReactElement } from "react";

import EmptyState from "@/components/EmptyState";
import { goBack } from "@/components/Header";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";

/** Says why there is nothing to share or, with no reason, that it is on its way. */
export default function NoStory({ reason }: { reason?: string }): ReactElement {
  return (
    <Screen title="Story">
      {reason ? (
        <EmptyState
          icon="image-off-outline"
          title="Nothing to share"
          message={reason}
          action={{ label: "Go back", onPress: goBack }}
        />
      ) : (
        <Loading label="Preparing your story…" />
      )}
    </Screen>
  );
}
