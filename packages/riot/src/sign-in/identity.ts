import * as v from "valibot";

import { REGIONS, type Region } from "@companion/core/account";

import type { Network } from "../http/exchange";
import { refusalOf } from "../http/refusal";
import { sendToRiot, type RiotRequest } from "../http/send";
import { parseJson, readWire } from "../wire";
import { AUTH_ORIGIN, type Tokens } from "./credential";
import { claimsOf, WireName } from "./tokens";

export interface PlayerName {
  gameName: string;
  tag: string;
}

async function ask<S extends v.GenericSchema>(
  network: Network,
  accessToken: string,
  now: number,
  request: RiotRequest,
  schema: S,
): Promise<v.InferOutput<S>> {
  const reply = await sendToRiot(network, {
    ...request,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  if (reply.status !== 200) throw refusalOf(reply, now);
  return readWire(schema, parseJson(reply.text, "sign-in"), "sign-in");
}

export async function fetchEntitlementToken(
  network: Network,
  accessToken: string,
  now: number,
): Promise<string> {
  const url = "https://entitlements.auth.riotgames.com/api/token/v1";
  const schema = v.object({ entitlements_token: v.string() });
  const request = { method: "POST", url, json: {} } as const;
  return (await ask(network, accessToken, now, request, schema))
    .entitlements_token;
}

export async function fetchRegion(
  network: Network,
  { accessToken, idToken }: Tokens,
  now: number,
): Promise<Region> {
  const url = "https://riot-geo.pas.si.riotgames.com/pas/v1/product/valorant";
  const schema = v.object({
    affinities: v.object({
      live: v.pipe(v.string(), v.toLowerCase(), v.picklist(REGIONS)),
    }),
  });
  const request = { method: "PUT", url, json: { id_token: idToken } } as const;
  return (await ask(network, accessToken, now, request, schema)).affinities
    .live;
}

/** The id token usually carries the name, which saves a request. */
export function nameInTokens({ idToken }: Tokens): PlayerName | null {
  const acct = idToken ? claimsOf(idToken).acct : undefined;
  return acct ? { gameName: acct.game_name, tag: acct.tag_line } : null;
}

export async function fetchName(
  network: Network,
  accessToken: string,
  now: number,
): Promise<PlayerName> {
  const request = { method: "GET", url: `${AUTH_ORIGIN}/userinfo` } as const;
  const schema = v.object({ acct: WireName });
  const { acct } = await ask(network, accessToken, now, request, schema);
  return { gameName: acct.game_name, tag: acct.tag_line };
}
