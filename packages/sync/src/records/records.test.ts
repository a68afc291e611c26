import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import { MemoryStorage } from "../demo/memory";
import { accountRecord, accountScope } from "./record";
import { Records } from "./records";
import { Series } from "./series";

const counter = accountRecord("counter", {
  version: 1,
  schema: v.number(),
  empty: 0,
});
const series = new Series("numbers", {
  version: 1,
  entry: v.number(),
  idOf: (n) => n,
  timeOf: (n) => n,
  chunkOf: (n) => String(Math.floor(n / 10)),
});

test("updates made at the same moment are all kept", async () => {
  const storage = new MemoryStorage();
  const records = new Records(storage);
  await Promise.all(
    Array.from({ length: 20 }, () =>
      records.update(counter("a"), (n) => n + 1),
    ),
  );
  assert.equal(await new Records(storage).read(counter("a")), 20);
});

test("a record that cannot be read is set aside, never overwritten", async () => {
  const storage = new MemoryStorage();
  const texts = ['{"v":1,"data":', '{"v":1,"data":"text"}', '{"v":2,"data":5}'];
  for (const text of texts) {
    storage.values.set(counter("a").key, text);
    assert.equal(
      await new Records(storage).update(counter("a"), (n) => n + 1),
      1,
    );
  }
  for (const text of texts)
    assert.ok([...storage.values.values()].includes(text), text);
});

test("a record of an earlier version is upgraded when read, and saved anew at its next change", async () => {
  const storage = new MemoryStorage();
  await new Records(storage).write(counter("a"), 7);
  const tally = accountRecord("counter", {
    version: 2,
    schema: v.object({ count: v.number() }),
    upgrades: {
      1: v.pipe(
        v.number(),
        v.transform((count) => ({ count })),
      ),
    },
    empty: { count: 0 },
  });
  await new Records(storage).update(tally("a"), ({ count }) => ({
    count: count + 1,
  }));
  assert.deepEqual(
    [...storage.values.values()],
    ['{"v":2,"data":{"count":8}}'],
  );
});

test("a failed read is an error, not an empty record", async () => {
  const storage = new MemoryStorage();
  await new Records(storage).write(counter("a"), 7);
  const failing = Object.create(storage, {
    getItem: { value: () => Promise.reject(new Error()) },
  });
  await assert.rejects(
    new Records(failing).update(counter("a"), (n) => n + 1),
    { kind: "storage" },
  );
  assert.equal(await new Records(storage).read(counter("a")), 7);
});

test("a full disk leaves the saved value in place", async () => {
  const storage = new MemoryStorage();
  const records = new Records(storage);
  await records.write(counter("a"), 7);
  storage.beforeWrite = () => assert.fail("disk full");
  await assert.rejects(
    records.write(counter("a"), 8),
    /storage failed or is full/,
  );
  assert.equal(await records.read(counter("a")), 7);
});

test("a job that finishes after its account was removed saves nothing", async () => {
  const storage = new MemoryStorage();
  const records = new Records(storage);
  await Promise.all([
    records.write(counter("a"), 1),
    records.write(counter("b"), 2),
  ]);
  await Promise.all([
    records.write(counter("a"), 3),
    records.removeScope(accountScope("a")),
  ]);
  await records.write(counter("a"), 4);
  assert.deepEqual([...storage.values.keys()], [counter("b").key]);
});

test("a series holds each entry once, newest first, even after its index is lost", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(fc.nat(99))), async (batches) => {
      const storage = new MemoryStorage();
      const records = new Records(storage);
      await Promise.all(
        batches.map((batch) => series.put(records, "a", batch)),
      );
      const expected = [...new Set(batches.flat())].sort((a, b) => b - a);
      assert.deepEqual(await series.readAll(records, "a"), expected);
      storage.values.set(`${series.scope("a")}index`, "damaged");
      assert.deepEqual(
        await series.readAll(new Records(storage), "a"),
        expected,
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
