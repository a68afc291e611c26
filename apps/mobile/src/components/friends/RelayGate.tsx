import type { ReactElement } from "react";

import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { relayAddress } from "@/lib/relay/address";

/** Shows its screen, or says that this build of the app has no relay. */
export default function RelayGate({
  title,
  children,
}: {
  title: string;
  children: ReactElement | null;
}): ReactElement | null {
  if (relayAddress()) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon="server-off"
        title="No relay is set up"
        message="Friends, votes and feedback go through the app's own server, and this build has no address for one. Everything else works without it."
      />
    </Screen>
  );
}
