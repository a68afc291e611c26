import {
  actAt,
  type Act,
  type Pass,
  type PassReward,
} from "../catalog/catalog";
import type { Progress } from "./progress";

export interface RewardLine extends PassReward {
  /** From 1. */
  level: number;
  isEpilogue: boolean;
  /** Given without buying the pass. */
  isFree: boolean;
  isReached: boolean;
}

export interface PassStanding {
  id: string;
  name: string;
  endsAt: number;
  level: number;
  levelCount: number;
  /** Null once the pass is finished. */
  next: { xp: number; cost: number; fraction: number } | null;
  rewards: RewardLine[];
}

/** Null between acts, and while the catalog lacks the running act or its pass. */
export function passStanding(
  { contracts }: Progress,
  passes: Pass[],
  acts: Act[],
  now: number,
): PassStanding | null {
  const act = actAt(acts, now);
  const pass = passes.find(({ actId }) => actId === act?.id);
  if (!act || !pass?.levels.length) return null;

  // Riot lists a pass only once the player has started it.
  const contract = contracts.find(({ id }) => id === pass.id);
  const level = Math.min(contract?.level ?? 0, pass.levels.length);
  const cost = pass.levels[level]?.xp;
  const xp = Math.min(contract?.xp ?? 0, cost ?? 0);
  return {
    id: pass.id,
    name: pass.name,
    endsAt: act.endsAt,
    level,
    levelCount: pass.levels.length,
    next:
      cost === undefined
        ? null
        : { xp, cost, fraction: xp / Math.max(cost, 1) },
    rewards: pass.levels.flatMap(({ reward, freeRewards, isEpilogue }, index) =>
      [reward, ...freeRewards].map((given, position) => ({
        ...given,
        level: index + 1,
        isEpilogue,
        isFree: position > 0,
        isReached: index < level,
      })),
    ),
  };
}

/** Where the carousel opens: at the next reward to earn, or else the last. */
export function nextRewardIndex(rewards: RewardLine[]): number {
  const index = rewards.findIndex(({ isReached }) => !isReached);
  return index === -1 ? rewards.length - 1 : index;
}

/** "Level 12", "Level 15 · Free" or "Level 51 · Epilogue". */
export function rewardLabel({ level, isFree, isEpilogue }: RewardLine): string {
  const note = isFree ? " · Free" : isEpilogue ? " · Epilogue" : "";
  return `Level ${level}${note}`;
}
