import { uuidOf } from "../random";

const WEEKLY: [title: string, target: number][] = [
  ["Get headshots", 100],
  ["Deal damage", 18_000],
  ["Use your abilities", 200],
  ["Play rounds", 100],
  ["Plant or defuse the spike", 20],
  ["Use your ultimate", 15],
  ["Kill enemies", 150],
  ["Buy armor", 60],
  ["Play games", 10],
];

export const MISSIONS = WEEKLY.map(([title, target], index) => ({
  id: uuidOf(`mission/${title}`),
  objectiveId: uuidOf(`objective/${title}`),
  title,
  target,
  xp: 14_400 + 1800 * (index % 3),
}));

const PER_WEEK = 3;

/** A week's missions differ from those of the week before. */
export function missionsOfWeek(week: number): typeof MISSIONS {
  const first = (week * PER_WEEK) % MISSIONS.length;
  return MISSIONS.slice(first, first + PER_WEEK);
}
