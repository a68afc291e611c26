import * as v from "valibot";

import type { RelayInputs, RelayOutputs } from "@companion/api/router";
import { failingAs } from "@companion/core/failure";
import type { RouteName } from "@companion/core/relay/routes";

import type { RecordFormat } from "../records/record";
import { decodeRecord, encodeRecord } from "../records/records";
import { featuresRecord, friendsRecord, relayRecord } from "./records";
import type { Relay } from "./relay";
import { IdentitySchema } from "./replies";
import { isForgotten, request } from "./request";

type Identity = RelayOutputs["createIdentity"];

const SECRET = "relay-identity";

const FORMAT: RecordFormat<Identity | null> = {
  version: 1,
  schema: v.nullable(IdentitySchema),
  empty: null,
};

async function readIdentity({ sync }: Relay): Promise<Identity | null> {
  const text = await failingAs("keychain", () =>
    sync.ports.secrets.get(SECRET),
  );
  return decodeRecord(FORMAT, text) ?? null;
}

async function signUp(relay: Relay): Promise<Identity> {
  const { records, ports } = relay.sync;
  // Records restored from a backup tell of an identity whose token stayed behind.
  const { displayName } = await records.update(relayRecord, (state) => ({
    ...state,
    sent: null,
    code: null,
  }));
  const identity = await request(relay, "createIdentity", {
    displayName: displayName ?? undefined,
    isDemo: relay.isDemo,
  });
  await failingAs("keychain", () =>
    ports.secrets.set(SECRET, encodeRecord(FORMAT, identity)),
  );
  return identity;
}

/** The install's anonymous identity, which is made on first use. */
export function ensureIdentity(relay: Relay): Promise<Identity> {
  const { jobs, records } = relay.sync;
  return jobs.run("relay/identity", async () => {
    const kept = await readIdentity(relay);
    const identity = kept ?? (await signUp(relay));
    // An iPhone's keychain outlives a reinstall, and so may the store shared before it.
    const sent = kept ? { accountId: "", json: null } : null;
    await records.update(relayRecord, (state) =>
      state.hasIdentity ? state : { ...state, hasIdentity: true, sent },
    );
    return identity;
  });
}

export async function callRelay<Name extends RouteName>(
  relay: Relay,
  name: Name,
  input: RelayInputs[Name],
): Promise<RelayOutputs[Name]> {
  return request(relay, name, input, (await ensureIdentity(relay)).token);
}

/** Erases the identity at the relay, and only then on the phone. */
export function deleteRelayData(relay: Relay): Promise<void> {
  const { records, ports } = relay.sync;
  return relay.sharing.runExclusive(async () => {
    const token = (await readIdentity(relay))?.token;
    if (token)
      await request(relay, "deleteMe", undefined, token).catch((error) => {
        if (!isForgotten(error)) throw error;
      });
    await records.write(relayRecord, relayRecord.format.empty);
    await failingAs("keychain", () => ports.secrets.remove(SECRET));
    await records.write(friendsRecord, null);
    await records.write(featuresRecord, null);
  });
}
