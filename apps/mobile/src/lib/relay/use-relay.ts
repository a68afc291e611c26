import { fetch } from "expo/fetch";

import { Relay } from "@companion/sync/relay/relay";
import type { Sync } from "@companion/sync/sync";
import { withDemoFriend } from "@/lib/demo/demo-friend";
import type { Runtime } from "@/lib/runtime/runtime";
import { useRuntime } from "@/lib/runtime/use-runtime";

import { relayAddress } from "./address";

const relays = new WeakMap<Sync, Relay>();

/** Null when the app was built with no relay. */
export function relayOf({
  sync,
  demo,
}: Pick<Runtime, "sync" | "demo">): Relay | null {
  const address = relayAddress();
  if (!address) return null;
  const send: Relay["fetch"] = (url, options) => fetch(url, options);
  const relay =
    relays.get(sync) ??
    (demo
      ? new Relay(sync, address, withDemoFriend(send, sync, demo.standIn), true)
      : new Relay(sync, address, send));
  relays.set(sync, relay);
  return relay;
}

/** For what is shown inside a `RelayGate`. */
export function useRelay(): Relay {
  const relay = relayOf(useRuntime());
  if (!relay) throw new Error("This screen needs a relay.");
  return relay;
}
