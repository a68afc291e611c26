import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import axe from "axe-core";

import { recordedMatches } from "@companion/stand-in/matches/replay";
import { recordingsFromEnv } from "@companion/stand-in/replay/folder";
import { RECORDED_PLAYER } from "@companion/stand-in/replay/recordings";

import { openSite, withoutChromium } from "./harness/site";

const recordings = recordingsFromEnv();
const matches = recordings ? await recordedMatches(recordings) : [];

const ALL_TABS = ["Scoreboard", "Rounds", "Duels", "Performance", "Economy"];
const ONE_ROUND_TABS = ["Scoreboard", "Duels", "Performance"];
const TABS_BY_QUEUE = {
  deathmatch: ONE_ROUND_TABS,
  hurm: ONE_ROUND_TABS,
  ggteam: ONE_ROUND_TABS,
  spikerush: ALL_TABS.slice(0, 4),
};
const LANDMARKS = {
  Scoreboard: /K\/D\/A/,
  Rounds: /Round 1 · (Won|Lost)/,
  Duels: /Won most duels against/,
  Performance: /Kills by weapon/,
  Economy: /Lobby average/,
};

/** Each tab's text, after checking that it has its content and no broken figure. */
async function readTabs(page, tabs) {
  const texts = [];
  for (const tab of tabs) {
    await page.getByRole("tab", { name: tab }).click();
    const text = await page.getByRole("tabpanel", { name: tab }).innerText();
    assert.match(text, LANDMARKS[tab]);
    assert.doesNotMatch(text, /NaN|undefined|null|Infinity|∞/);
    texts.push(text);
  }
  return texts;
}

const kdaOf = ({ kills, deaths, assists }) => `${kills}/${deaths}/${assists}`;

describe(
  "recorded matches",
  { skip: withoutChromium || (!recordings && "RECORDINGS is not set") },
  () => {
    let site;
    let page;
    before(async () => {
      site = await openSite({ recordings });
      page = await site.openDemo();
    });
    after(() => site.close());

    for (const { file, id, queue } of matches) {
      test(`${file} opens on every tab, from two sides`, async () => {
        const { players } = JSON.parse(
          await recordings.read(`expected/${file}`),
        );
        await page.goto(`/match/${id}`);
        if (players.length === 0) {
          await page.getByText("No stats for this match").waitFor();
          assert.equal(
            await page.getByRole("tab", { name: "Scoreboard" }).count(),
            0,
          );
          return;
        }

        const board = page.getByRole("tabpanel", { name: "Scoreboard" });
        const own = players.find(
          ({ puuid }) => puuid === RECORDED_PLAYER.puuid,
        );
        await board
          .getByRole("button", {
            name: new RegExp(`\\bYou .*K/D/A ${kdaOf(own)}\\b`),
          })
          .waitFor();
        assert.equal(await board.getByRole("button").count(), players.length);
        for (const player of players) {
          const name = new RegExp(`K/D/A ${kdaOf(player)}\\b`);
          assert.ok(
            await board.getByRole("button", { name }).count(),
            name.source,
          );
        }

        const tabs = TABS_BY_QUEUE[queue] ?? ALL_TABS;
        const tabList = page
          .getByRole("tablist")
          .filter({ hasText: "Scoreboard" });
        assert.deepEqual(await tabList.getByRole("tab").allInnerTexts(), tabs);
        const result = () => page.getByTestId("result").innerText();
        const first = {
          result: await result(),
          tabs: await readTabs(page, tabs),
        };

        await page.getByRole("button", { name: /^View as/ }).click();
        await page.getByRole("radio").last().click();
        const second = {
          result: await result(),
          tabs: await readTabs(page, tabs),
        };

        assert.notEqual(second.result, first.result);
        if (/Win|Loss/.test(first.result))
          assert.match(
            second.result,
            first.result.includes("Win") ? /Loss/ : /Win/,
          );
        // A deathmatch has one table, the same from any side.
        for (const index of [...tabs.keys()].slice(
          queue === "deathmatch" ? 1 : 0,
        ))
          assert.notEqual(second.tabs[index], first.tabs[index], tabs[index]);
        assert.deepEqual(site.problems, []);
      });
    }

    test("on a small phone, every tab fits and passes the access checks", async () => {
      await page.setViewportSize({ width: 320, height: 568 });
      await page.goto(
        `/match/${matches.find(({ queue }) => queue === "competitive").id}`,
      );
      await page.evaluate(axe.source);
      for (const name of ALL_TABS) {
        const tab = page.getByRole("tab", { name });
        const { x, width } = await tab.boundingBox();
        assert.ok(x >= 0 && x + width <= 320 && width >= 44, name);
        await tab.click();
        const { violations } = await page.evaluate(
          `axe.run({ runOnly: ["wcag2a", "wcag2aa"] })`,
        );
        assert.deepEqual(
          violations.map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html}`),
          [],
        );
      }
    });
  },
);
