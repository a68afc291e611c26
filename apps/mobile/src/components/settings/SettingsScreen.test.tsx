import {
  appSync,
  launchApp,
  newPhone,
  setOffline,
  usedPhone,
  wait,
} from "@test/app";
import { device } from "@test/native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";

import { LEGAL_SECTIONS } from "@companion/core/legal";
import { backupText, phoneWithHistory } from "@companion/sync/backup/samples";
import { editionRecord } from "@companion/sync/catalog/edition";
import { seedStores } from "@companion/sync/demo/seed-stores";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => {
  const { device, fileSystem } = require("@test/native");
  const textOf = ({ uri }) => device.phone.files.values.get(uri);
  class File extends fileSystem.File {
    write(text, { append = false } = {}) {
      super.write(append ? textOf(this) + text : text);
    }
    open() {
      const bytes = Buffer.from(textOf(this));
      return {
        offset: 0,
        readBytes(length) {
          return bytes.subarray(this.offset, this.offset + length);
        },
        close() {},
      };
    }
  }
  return { ...fileSystem, File, FileMode: { ReadOnly: "r" } };
});

const PICKED = "file:///cache/picked";

async function press(text) {
  fireEvent.press(screen.getByText(text));
  await wait(3000);
}

async function importText(text) {
  new File(PICKED).write(text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: PICKED }] });
  await press("Import a backup");
}

test("a backup goes to the share sheet, and another phone imports it", async () => {
  const { phone } = await usedPhone();
  // Enough for the file to be written and read in several pieces.
  await seedStores(phone.sync, phone.standIn, phone.standIn.player(0), 999);
  await launchApp("/settings");
  await press("Export a backup");
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/companion-backup-2027-01-0\d\.jsonl$/);
  const text = await new File(uri).text();

  const other = await newPhone();
  await other.signIn(other.standIn.player(1));
  await launchApp("/settings");
  await importText(text.slice(0, -100));
  expect(screen.getByText(/is cut short.*Nothing was changed/)).toBeTruthy();
  await importText(text);
  expect(
    screen.getByText(/^Backup imported: 1 account, 1,000 stores/),
  ).toBeTruthy();
  expect(new File(PICKED).exists).toBe(false);
});

test("a new phone imports a backup from Welcome, offline and before any sign-in", async () => {
  const old = await phoneWithHistory({ accounts: 1 });
  const text = await backupText(old.sync);
  await newPhone();
  await setOffline(true);
  await launchApp();
  await importText("not a backup");
  expect(screen.getByText(/is not a backup.*Nothing was changed/)).toBeTruthy();
  await importText(text);
  expect(screen).toHavePathname("/");
  expect(
    screen.getByText(/^Backup imported: 1 account, 4 stores/),
  ).toBeTruthy();
  expect(screen.getByRole("button", { name: "Sign in again" })).toBeTruthy();
});

test("closing the file picker does nothing", async () => {
  await usedPhone();
  await launchApp("/settings");
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press("Import a backup");
  expect(screen.queryByText(/Nothing was changed|went wrong/)).toBeNull();
  expect(screen.getByRole("button", { name: "Import a backup" })).toBeEnabled();
});

test("a language picked offline says so, and downloads on reconnecting", async () => {
  await usedPhone();
  await launchApp("/settings");
  await setOffline(true);
  await press("Language of item names");
  await press("Deutsch");
  expect(screen.getByText(/could not be downloaded/)).toBeTruthy();

  await setOffline(false);
  await wait(3000);
  expect(await appSync().records.read(editionRecord)).toMatch(/de-DE$/);
  expect(screen.queryByText(/could not be downloaded/)).toBeNull();
});

test("the legal notice opens from Settings, and signed out with no request", async () => {
  await usedPhone();
  await launchApp("/settings");
  await press("Legal and privacy");
  expect(screen).toHavePathname("/legal");

  await newPhone();
  await launchApp("/legal");
  for (const text of LEGAL_SECTIONS.flatMap(({ paragraphs }) => paragraphs))
    expect(screen.getByText(text)).toBeTruthy();
  expect(device.phone.standIn.requests).toEqual([]);
});
