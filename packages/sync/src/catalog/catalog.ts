import type {
  CatalogPartName,
  CatalogParts,
} from "@companion/core/catalog/catalog";
import type { Item, Items } from "@companion/core/catalog/item";
import { failingAs } from "@companion/core/failure";

import type { Sync } from "../sync";
import { editionRecord } from "./edition";

const fileOf = (edition: string, part: string): string =>
  `${edition}_${part}.json`;

/** The downloaded catalog. Each part is parsed once, when first asked for. */
export class Catalog {
  readonly #parts = new Map<string, Promise<unknown>>();
  /** Ids that were looked up and not found, and whether that led to a check yet. */
  readonly #unknown = new Map<string, boolean>();

  /** Where files cannot be read back, downloading again would never end. */
  #timesVoided = 0;

  constructor(private readonly sync: Sync) {}

  /** Null while there is no catalog. */
  async part<Name extends CatalogPartName>(
    name: Name,
  ): Promise<CatalogParts[Name] | null> {
    const edition = await this.sync.records.read(editionRecord);
    if (!edition) return null;
    const file = fileOf(edition, name);
    if (!this.#parts.has(file))
      this.#parts.set(file, this.#load(edition, file));
    return this.#parts.get(file) as Promise<CatalogParts[Name] | null>;
  }

  /** Items by any of their ids. Those that the catalog lacks are left out. */
  async lookUp(ids: Iterable<string>): Promise<Items> {
    const items: Items = {};
    for (const id of ids) {
      const item = await this.#find(id);
      if (item) items[id] = item;
      else this.noteUnknown(id);
    }
    return items;
  }

  /** An id that the catalog lacks earns one version check. */
  noteUnknown(id: string): void {
    if (!this.#unknown.has(id)) this.#unknown.set(id, false);
  }

  /** Whether any unknown id has not had its version check, which it now gets. */
  takeUnknown(): boolean {
    const waiting = [...this.#unknown].filter(([, isChecked]) => !isChecked);
    waiting.forEach(([id]) => this.#unknown.set(id, true));
    return waiting.length > 0;
  }

  get isBeyondRepair(): boolean {
    return this.#timesVoided > 1;
  }

  /** The old edition stays in use until every part of the new one is written. */
  async install(edition: string, parts: CatalogParts): Promise<void> {
    const { files } = this.sync.ports;
    for (const [name, part] of Object.entries(parts)) {
      const text = JSON.stringify(part);
      await failingAs("storage", () =>
        files.setItem(fileOf(edition, name), text),
      );
    }
    this.#parts.clear();
    await this.sync.records.write(editionRecord, edition);
    await failingAs("storage", async () => {
      const names = await files.getAllKeys();
      await files.multiRemove(
        names.filter((name) => !name.startsWith(`${edition}_`)),
      );
    });
  }

  async #find(id: string): Promise<Item | undefined> {
    const skins = await this.part("skins");
    return (
      skins?.[id] ??
      (await this.part("extras"))?.[id] ??
      skins?.[(await this.part("aliases"))?.[id] ?? ""]
    );
  }

  /** A part that is missing or damaged voids its edition, which downloads again. */
  async #load(edition: string, file: string): Promise<unknown> {
    try {
      return JSON.parse((await this.sync.ports.files.getItem(file)) ?? "");
    } catch {
      this.#parts.delete(file);
      await this.sync.records.update(editionRecord, (current) => {
        if (current !== edition) return current;
        this.#timesVoided++;
        return null;
      });
      return null;
    }
  }
}
