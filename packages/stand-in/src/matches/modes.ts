import type { Random } from "../random";
import type { Plan } from "./plan";

export interface Mode {
  /** The folder after `GameModes/`. */
  folder: string;
  /** Rounds, or in a one-round mode points, that win. */
  target: number;
  /** Rounds before the sides swap. A one-round mode has none. */
  half?: number;
}

const STANDARD: Mode = { folder: "Bomb", target: 13, half: 12 };

const MODES: Record<string, Mode> = {
  swiftplay: {
    folder: "_Development/Swiftplay_EndOfRoundCredits",
    target: 5,
    half: 4,
  },
  spikerush: { folder: "QuickBomb", target: 4, half: 3 },
  deathmatch: { folder: "Deathmatch", target: 40 },
  hurm: { folder: "HURM", target: 100 },
  ggteam: { folder: "GunGame", target: 12 },
};

export function modeOf(queue: string): Mode {
  return MODES[queue.replace("console_", "")] ?? STANDARD;
}

/** Red attacks first. In overtime the sides swap every round. */
export function attackerOf(round: number, half: number): string {
  const isSwapped = round < 2 * half ? round >= half : round % 2 === 1;
  return isSwapped ? "Blue" : "Red";
}

/** For each round really played, whether the match's winner took it. */
export function roundWinners(random: Random, plan: Plan): boolean[] {
  const mixed = (won: number, lost: number): boolean[] =>
    random.sample(
      Array.from({ length: won + lost }, (_, index) => index < won),
      won + lost,
    );
  const { target } = modeOf(plan.queue);
  const level = (): boolean[] => mixed(target - 1, target - 1);
  switch (plan.ending) {
    case "remake":
      return [true];
    case "draw":
      return [...level(), true, false, false, true];
    case "overtime":
      return [...level(), true, true];
    case "surrender":
      return mixed(target - 3, random.int(0, Math.floor(target / 4)));
    default: {
      const lost = random.int(Math.floor(target / 4), target - 2);
      return [...mixed(target - 1, lost), true];
    }
  }
}
