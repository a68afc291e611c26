import type { Page } from "playwright-core";

import type { TestPhone } from "@companion/sync/demo/test-phone";

const BATCH = 200;

/** Runs in the page. Scripts are text, so that tsx adds nothing to them. */
const PUT = `([name, entries]) => new Promise((resolve, reject) => {
  const open = indexedDB.open("companion." + name);
  open.onupgradeneeded = () => open.result.createObjectStore("values");
  open.onsuccess = () => {
    const write = open.result.transaction("values", "readwrite");
    for (const [key, value] of entries) write.objectStore("values").put(value, key);
    write.oncomplete = () => resolve(open.result.close());
    write.onerror = () => reject(write.error);
  };
})`;

type Databases = Record<string, [string, string][]>;

/** A phone's data as the player's own, which launches without the stand-in. */
export function asOwnData({ storage, files }: TestPhone): Databases {
  return { records: [...storage.values], catalog: [...files.values] };
}

/** A phone's data as the demo's, so that pictures load and requests are answered. */
export function asDemo(phone: TestPhone): Databases {
  const { seed, players, state } = phone.standIn;
  const standIn = JSON.stringify({ seed, playerCount: players.length, state });
  return {
    records: [["app/demo-is-open", '{"v":1,"data":true}']],
    "demo.records": [...phone.storage.values, ["stand-in", standIn]],
    "demo.catalog": [...phone.files.values],
    "demo.keychain": [...phone.secrets.values],
  };
}

/** Puts them in the page's storage, as if the app had been in use that long. */
export async function install(page: Page, databases: Databases): Promise<void> {
  await page.goto("/metadata.json");
  for (const [name, entries] of Object.entries(databases)) {
    for (let start = 0; start < entries.length; start += BATCH)
      await page.evaluate(
        `(${PUT})(${JSON.stringify([name, entries.slice(start, start + BATCH)])})`,
      );
  }
}
