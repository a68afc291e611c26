import assert from "node:assert/strict";
import { test } from "node:test";

import { lastStand } from "@companion/core/match/clutches";
import { sum } from "@companion/core/match/formulas";
import { participants } from "@companion/core/match/match";
import { sideLines, weaponLines } from "@companion/core/match/performance";
import { parseMatch } from "@companion/riot/match/details";
import { wireReply } from "@companion/riot/match/sample-reply";
import { recordingsFromEnv } from "@companion/stand-in/replay/folder";

import { inspectMatch } from "./match";

const recordings = recordingsFromEnv();
const files = recordings?.files.filter((file) => file.startsWith("matches/"));
const recorded = { skip: !recordings && "RECORDINGS is not set" };

test("inspect prints each player's figures and the record's size", () => {
  const { players, storedBytes } = inspectMatch(wireReply());
  assert.deepEqual(
    players.map(({ result }) => result),
    ["win", "win", "loss", "loss"],
  );
  assert.equal(players[0].acs, 5600 / 3);
  assert.ok(storedBytes > 0 && storedBytes < 1000);
});

test(
  "every recorded match agrees with its expected figures, within 16 KB",
  recorded,
  async () => {
    assert.ok(files.length > 0);
    for (const file of files) {
      const actual = inspectMatch(await recordings.read(file));
      const expected = JSON.parse(await recordings.read(`expected/${file}`));
      assert.ok(actual.storedBytes <= 16_000, file);
      assert.equal(actual.players.length, expected.players.length, file);
      for (const { puuid, ...figures } of expected.players) {
        const player = actual.players.find((one) => one.puuid === puuid);
        for (const [name, value] of Object.entries(figures)) {
          // tracker.gg rounds KAST to a whole percent.
          const margin =
            name === "kast" && file.includes("tracker") ? 0.5 : 0.05;
          const agrees =
            value === null
              ? player[name] === null
              : Math.abs((player[name] ?? NaN) - value) <= margin;
          assert.ok(
            agrees,
            `${file}: ${name} is ${player[name]}, not ${value}`,
          );
        }
      }
    }
  },
);

test(
  "in recorded matches, weapons and sides add up to Riot's kills and deaths",
  recorded,
  async () => {
    for (const file of files) {
      const match = parseMatch(await recordings.read(file));
      if (match.kind !== "rounds") continue;
      for (const player of participants(match)) {
        const sides = sideLines(match, player);
        assert.equal(
          sum(weaponLines(match, player).map(({ kills }) => kills)),
          player.stats.kills,
          file,
        );
        assert.equal(
          sum(sides.map(({ kills }) => kills)),
          player.stats.kills,
          file,
        );
        assert.equal(
          sum(sides.map(({ deaths }) => deaths)),
          player.stats.deaths,
          file,
        );
      }
    }
  },
);

test(
  "each round that the game called a clutch is one here",
  recorded,
  async () => {
    let clutches = 0;
    for (const file of files) {
      const text = await recordings.read(file);
      const match = parseMatch(text);
      for (const [index, wire] of (
        JSON.parse(text).roundResults ?? []
      ).entries()) {
        if (wire.roundCeremony !== "CeremonyClutch") continue;
        const round = match.rounds[index];
        assert.ok(
          lastStand(match, round, round.winner)?.against >= 2,
          `${file}: round ${index + 1}`,
        );
        clutches++;
      }
    }
    assert.ok(clutches > 0);
  },
);
