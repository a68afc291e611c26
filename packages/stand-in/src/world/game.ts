import { uuidOf } from "../random";
import { DAY } from "../time";

export const AGENTS =
  "Jett Omen Sova Sage Killjoy Reyna Fade Viper Raze Cypher Breach Clove"
    .split(" ")
    .map((name) => ({ name, id: uuidOf(`agent/${name}`) }));

/** Game positions from -5,000 to 5,000 fill each minimap. */
export const MAPS = "Ascent Bind Haven Split Lotus Sunset Icebox"
  .split(" ")
  .map((name) => ({ name, path: `/Game/Maps/${name}/${name}` }));

export const QUEUES = {
  competitive: "Competitive",
  unrated: "Unrated",
  swiftplay: "Swiftplay",
  spikerush: "Spike Rush",
  deathmatch: "Deathmatch",
  hurm: "Team Deathmatch",
  ggteam: "Escalation",
  premier: "Premier",
};

export const RANK_NAMES = [
  "UNRANKED",
  "Unused1",
  "Unused2",
  ..."IRON BRONZE SILVER GOLD PLATINUM DIAMOND ASCENDANT IMMORTAL"
    .split(" ")
    .flatMap((division) => [1, 2, 3].map((step) => `${division} ${step}`)),
  "RADIANT",
];

export interface WorldAct {
  /** 0 is the act that runs on the stand-in's first day. */
  index: number;
  id: string;
  name: string;
  startsAt: number;
  endsAt: number;
}

const ACT_DAYS = 60;
const ACTS_BEFORE = 20;

/** Acts of 60 days, oldest first. The first day is 25 days into one. */
export function actsOf({ firstDay }: { firstDay: number }): WorldAct[] {
  return Array.from({ length: ACTS_BEFORE + 10 }, (_, position) => {
    const index = position - ACTS_BEFORE;
    const startsAt = (firstDay - 25 + index * ACT_DAYS) * DAY;
    return {
      index,
      id: uuidOf(`act/${index}`),
      name: `Demo Act ${position + 1}`,
      startsAt,
      endsAt: startsAt + ACT_DAYS * DAY,
    };
  });
}
