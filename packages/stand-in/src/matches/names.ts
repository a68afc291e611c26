import { Random } from "../random";
import type { StandIn } from "../stand-in";

const FIRST = "Swift Quiet Lucky Rusty Neon Sleepy Tiny Brave Ñandú 夜の".split(
  " ",
);
const LAST = "Otter Falcon Pixel Comet Badger Noodle Wraith Kettle".split(" ");

/** About one stranger in twelve hides their name, and comes back blank. */
export function nameEntryOf(standIn: StandIn, Subject: string): object {
  const player = standIn.players.find(({ puuid }) => puuid === Subject);
  const random = new Random(`name/${Subject}`);
  const [GameName, TagLine] = player
    ? [player.gameName, player.tag]
    : random.chance(0.08)
      ? ["", ""]
      : [random.pick(FIRST) + random.pick(LAST), `${random.int(1000, 9999)}`];
  return { DisplayName: "", Subject, GameName, TagLine };
}
