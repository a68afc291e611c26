import type { ReactElement } from "react";

import { relayRecord } from "@companion/sync/relay/records";
import { useRecord } from "@/lib/records/use-record";

import FriendList from "./FriendList";
import FriendsSetup from "./FriendsSetup";
import RelayGate from "./RelayGate";

export default function FriendsScreen(): ReactElement {
  const state = useRecord(relayRecord);
  const content = state?.displayName ? (
    <FriendList profile={{ ...state, displayName: state.displayName }} />
  ) : (
    <FriendsSetup />
  );
  return <RelayGate title="Friends">{state ? content : null}</RelayGate>;
}
