import * as v from "valibot";

import type { Item } from "@companion/core/catalog/item";
import type { Language } from "@companion/core/catalog/language";
import { Failure } from "@companion/core/failure";
import { SECOND } from "@companion/core/time";

import { exchange, type Network } from "../http/exchange";
import { Id, parseJson, readWire } from "../wire";
import { Link, Name } from "./fields";

/** A server of the valorant-api.com format. It gets no token or player id. */
export interface CatalogSource {
  network: Network;
  /** Such as "https://valorant-api.com/v1". */
  baseUrl: string;
}

/** Resolves with the reply's `data`, or with null for a 404. */
export async function fetchData<S extends v.GenericSchema>(
  { network, baseUrl }: CatalogSource,
  path: string,
  schema: S,
  timeout = 10 * SECOND,
): Promise<v.InferOutput<S> | null> {
  const reply = await exchange(network, {
    method: "GET",
    url: baseUrl + path,
    headers: {},
    redirect: "follow",
    timeout,
  });
  if (reply.status === 404) return null;
  if (reply.status !== 200) throw new Failure("catalog");
  const envelope = v.object({ data: v.unknown() });
  const { data } = readWire(
    envelope,
    parseJson(reply.text, "catalog"),
    "catalog",
  );
  return readWire(schema, data, "catalog");
}

export interface CatalogVersion {
  /** Changes whenever the catalog does. */
  manifestId: string;
  /** What Riot's endpoints expect in a header. */
  clientVersion: string;
}

const WireVersion = v.object({
  manifestId: v.pipe(v.string(), v.regex(/^[\w.-]{1,64}$/)),
  riotClientVersion: v.pipe(v.string(), v.regex(/^[\w.+-]{1,128}$/)),
});

export async function fetchVersion(
  source: CatalogSource,
): Promise<CatalogVersion> {
  const version = await fetchData(source, "/version", WireVersion);
  if (!version) throw new Failure("catalog");
  return {
    manifestId: version.manifestId,
    clientVersion: version.riotClientVersion,
  };
}

const WireLevel = v.object({ uuid: Id, displayName: Name, displayIcon: Link });

/** One skin's name and art, for when the whole catalog is not here yet. */
export async function fetchSkinLevel(
  source: CatalogSource,
  levelId: string,
  language: Language,
): Promise<Item | null> {
  const path = `/weapons/skinlevels/${encodeURIComponent(levelId)}?language=${language}`;
  const level = await fetchData(source, path, WireLevel);
  return (
    level && {
      id: level.uuid,
      kind: "skin",
      name: level.displayName,
      image: level.displayIcon,
    }
  );
}
