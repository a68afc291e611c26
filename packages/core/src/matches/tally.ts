import { plural } from "../format";
import type { Outcome } from "../match/outcome";

export interface Tally {
  wins: number;
  losses: number;
  draws: number;
}

/** Remakes and deathmatch placements are none of the three. */
export function tallyOf(outcomes: readonly Pick<Outcome, "result">[]): Tally {
  const count = (wanted: Outcome["result"]): number =>
    outcomes.filter(({ result }) => result === wanted).length;
  return { wins: count("win"), losses: count("loss"), draws: count("draw") };
}

/** "2 wins, 1 loss", for a screen reader. */
export function spokenTally({ wins, losses, draws }: Tally): string {
  if (wins + losses + draws === 0) return "";
  const decided = `${plural(wins, "win")}, ${plural(losses, "loss", "losses")}`;
  return draws > 0 ? `${decided}, ${plural(draws, "draw")}` : decided;
}

/** "2 W 1 L", with draws where there are any; "" when nothing was decided. */
export function tallyText({ wins, losses, draws }: Tally): string {
  if (wins + losses + draws === 0) return "";
  return `${wins} W ${losses} L${draws > 0 ? ` ${draws} D` : ""}`;
}
