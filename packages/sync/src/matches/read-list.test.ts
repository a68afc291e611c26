import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { NO_FILTER, passes } from "@companion/core/matches/filter";
import { listByDay, type ListEntry } from "@companion/core/matches/list";

import { archivePhone } from "../demo/archive-phone";
import { seedMatches } from "../demo/seed-matches";
import { readFilterChoices, readMatchList } from "./read-list";

const { phone, standIn, player, id, rows, updates } = await archivePhone(150);
await seedMatches(phone.sync, standIn, player, 150);
const all = await rows();
const idsIn = (entries: ListEntry[]) =>
  entries.flatMap(({ kind, key }) => (kind === "match" ? key : []));

test("a page of any length is the start of the whole list, headings and all", async () => {
  const whole = listByDay(all, await updates(), Infinity);
  for (let limit = 1; limit <= 151; limit++) {
    const { entries, hasMore } = await readMatchList(
      phone.sync,
      id,
      NO_FILTER,
      limit,
    );
    assert.deepEqual(entries, whole.slice(0, entries.length));
    assert.equal(idsIn(entries).length, Math.min(limit, 150));
    assert.equal(hasMore, limit < 150);
  }
});

test("a filter searches the whole archive, and its choices count what it will find", async () => {
  const anyOf = (values: string[]) =>
    fc.option(fc.constantFrom(...values), { freq: 2 });
  const filters = fc.record({
    mode: anyOf(all.map(({ queue }) => queue)),
    agentId: anyOf(all.map(({ summary }) => summary!.agentId!)),
    mapId: anyOf(all.map(({ summary }) => summary!.mapId)),
  });
  await fc.assert(
    fc.asyncProperty(filters, async (filter) => {
      const wanted = all
        .filter((row) => passes(row, filter))
        .map((row) => row.id);
      const { entries } = await readMatchList(phone.sync, id, filter, 20);
      assert.deepEqual(idsIn(entries), wanted.slice(0, 20));
      const choices = await readFilterChoices(phone.sync, id, filter, "mapId");
      const counted = choices.filter(
        ({ value }) => (filter.mapId ?? value) === value,
      );
      assert.equal(
        counted.reduce((total, { matches }) => total + matches, 0),
        wanted.length,
      );
    }),
    { seed: 4 },
  );
});

test("the first page reads a small part of the archive, and no match's details", async () => {
  await phone.restart();
  phone.storage.bytesRead = 0;
  await readMatchList(phone.sync, id, NO_FILTER, 20);
  assert.ok(
    phone.storage.bytesRead < 25_000,
    `${phone.storage.bytesRead} bytes`,
  );
});
