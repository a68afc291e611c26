import * as v from "valibot";

import {
  fetchVersion,
  type CatalogSource,
  type CatalogVersion,
} from "@companion/riot/catalog/source";

import { appRecord } from "../records/record";
import type { Sync } from "../sync";

/** Sent until the catalog has named a newer one, so the store never waits for it. */
const LAST_KNOWN_CLIENT = "release-13.08-shipping-20-5715960";

export const versionRecord = appRecord("catalog-version", {
  version: 1,
  schema: v.nullable(
    v.object({
      manifestId: v.string(),
      clientVersion: v.string(),
      checkedAt: v.number(),
    }),
  ),
  empty: null,
});

export function catalogSource({ network, ports }: Sync): CatalogSource {
  return { network, baseUrl: ports.catalogUrl };
}

export async function readClientVersion(sync: Sync): Promise<string> {
  return (
    (await sync.records.read(versionRecord))?.clientVersion ?? LAST_KNOWN_CLIENT
  );
}

export function checkVersion(sync: Sync): Promise<CatalogVersion> {
  return sync.jobs.run("catalog-version", async () => {
    const version = await fetchVersion(catalogSource(sync));
    await sync.records.write(versionRecord, {
      ...version,
      checkedAt: sync.now(),
    });
    return version;
  });
}
