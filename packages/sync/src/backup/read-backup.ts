import * as v from "valibot";

import { PlayerIdSchema } from "@companion/core/account";

import {
  BACKUP_FORMAT,
  decodeLine,
  EndSchema,
  HeaderSchema,
  MOST_BACKUP_BYTES,
  SIGNATURE,
  SignatureSchema,
} from "./format";
import { forEachLine, type BackupFile } from "./lines";
import { ACCOUNT_PARTS, PARTS, type PartName } from "./parts";
import { refusal } from "./refusal";

export interface BackupEntry {
  part: PartName;
  /** "" for a part of the whole install. */
  accountId: string;
  data: unknown;
}

const EntrySchema = v.object({
  part: v.picklist(Object.keys(PARTS) as PartName[]),
  accountId: v.optional(PlayerIdSchema),
  data: v.unknown(),
});

function checkHeader(line: string, isDemo: boolean): void {
  const header = decodeLine(line);
  if (!v.is(SignatureSchema, header)) {
    const isBegun = line.startsWith(`{"file":"${SIGNATURE}"`);
    if (!isBegun) throw refusal("foreign");
    throw refusal(line.includes("}") ? "damaged" : "cut-short");
  }
  if (header.format > BACKUP_FORMAT) throw refusal("newer");
  if (!v.is(HeaderSchema, header)) throw refusal("damaged");
  if (header.isDemo !== isDemo)
    throw refusal(isDemo ? "into-demo" : "from-demo");
}

/** Null for a line that is not a whole entry of an account already introduced. */
function entryOf(value: unknown, accountIds: Set<string>): BackupEntry | null {
  if (!v.is(EntrySchema, value)) return null;
  const { part, accountId = "" } = value;
  if (part === "account" && accountId) accountIds.add(accountId);
  if (part in ACCOUNT_PARTS && !accountIds.has(accountId)) return null;
  const data = v.safeParse(PARTS[part].schema, value.data, {
    abortEarly: true,
  });
  return data.success ? { part, accountId, data: data.output } : null;
}

/** Hands over each entry in turn, and throws the cause if the file is not whole. */
export async function readBackup(
  file: BackupFile,
  isDemo: boolean,
  onEntry: (entry: BackupEntry, fraction: number) => Promise<void> | void,
): Promise<void> {
  if (file.size > MOST_BACKUP_BYTES) throw refusal("too-large");
  const accountIds = new Set<string>();
  let entries = 0;
  let state = "header" as "header" | "entries" | "broken" | "ended";

  await forEachLine(file, async (line, fraction) => {
    if (state === "header") {
      checkHeader(line, isDemo);
      state = "entries";
      return;
    }
    // After the header and the whole entries. Blank lines are not counted.
    const damaged = (): Error =>
      refusal("damaged", entries + (state === "ended" ? 3 : 2));
    if (state !== "entries") throw damaged();
    const value = decodeLine(line);
    if (v.is(EndSchema, value)) {
      if (value.entries !== entries) throw damaged();
      state = "ended";
      return;
    }
    const entry = entryOf(value, accountIds);
    if (!entry) {
      if (/^{"entries".*}/.test(line)) throw damaged();
      // What follows tells damage from a cut.
      state = "broken";
      return;
    }
    entries++;
    await onEntry(entry, fraction);
  });

  if (state === "header") throw refusal("empty");
  if (state !== "ended") throw refusal("cut-short");
}
