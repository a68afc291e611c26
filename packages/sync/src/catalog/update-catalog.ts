import { languageFor, type Language } from "@companion/core/catalog/language";
import { Failure, isFailure } from "@companion/core/failure";
import { HOUR } from "@companion/core/time";
import { downloadCatalog } from "@companion/riot/catalog/download";

import { settingsRecord } from "../settings";
import type { Sync } from "../sync";
import { editionName, editionRecord } from "./edition";
import { catalogSource, checkVersion, versionRecord } from "./version";

const CHECK_EVERY = 12 * HOUR;

export async function catalogLanguage(sync: Sync): Promise<Language> {
  const { language } = await sync.records.read(settingsRecord);
  return language ?? languageFor(sync.ports.locale);
}

async function update(
  sync: Sync,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const known = await sync.records.read(versionRecord);
  const hasUnknownIds = sync.catalog.takeUnknown();
  const isCurrent =
    known &&
    !hasUnknownIds &&
    Math.abs(sync.now() - known.checkedAt) < CHECK_EVERY;
  const { manifestId } = isCurrent ? known : await checkVersion(sync);

  // The player can pick another language while one downloads.
  for (;;) {
    const language = await catalogLanguage(sync);
    const edition = editionName(manifestId, language);
    if (edition === (await sync.records.read(editionRecord))) return;
    if (sync.catalog.isBeyondRepair) throw new Failure("storage");
    onProgress(0);
    const parts = await downloadCatalog(
      catalogSource(sync),
      language,
      onProgress,
    );
    await sync.catalog.install(edition, parts);
  }
}

/** Downloads the catalog if there is none, or a newer one, or another language. */
export function updateCatalog(
  sync: Sync,
  onProgress: (fraction: number) => void = () => {},
): Promise<void> {
  return sync.jobs.run("catalog", () =>
    update(sync, onProgress).catch((error: unknown) => {
      throw isFailure(error, "storage", "offline")
        ? error
        : new Failure("catalog");
    }),
  );
}
