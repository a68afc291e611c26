// Small match-details replies for tests, in Riot's wire format.

type Wire = Record<string, unknown>;

/** "red-1" plays for Red, and so on. */
export const SAMPLE_PLAYERS = ["red-1", "red-2", "blue-1", "blue-2"];

export function wireKill(
  killer: string,
  victim: string,
  damageType = "Weapon",
  damageItem = "9C82E19D-4575-0200-1A81-3EACF00CF872",
): Wire {
  return {
    roundTime: 20_000,
    killer,
    victim,
    assistants: [],
    victimLocation: { x: 1200, y: -4600 },
    playerLocations: [{ subject: killer, location: { x: 1800, y: -4300 } }],
    finishingDamage: { damageType, damageItem },
  };
}

export function wireDamage(receiver: string, damage: number): Wire {
  return { receiver, damage, headshots: 1, bodyshots: 0, legshots: 0 };
}

/** `sheet` holds the kills and damage of "red-1". */
export function wireRound(winningTeam: string, sheet: Wire = {}): Wire {
  return {
    roundResult: "Eliminated",
    roundResultCode: "Elimination",
    winningTeam,
    playerStats: SAMPLE_PLAYERS.map((subject) => ({
      subject,
      kills: [],
      damage: [],
      economy: { spent: 800, loadoutValue: 900 },
      ...(subject === "red-1" && sheet),
    })),
  };
}

export function wireTeam(
  teamId: string,
  won: boolean,
  roundsWon: number,
  numPoints = roundsWon,
): Wire {
  return { teamId, won, roundsWon, numPoints };
}

export function wirePlayer(subject: string, more: Wire = {}): Wire {
  return {
    subject,
    gameName: "",
    tagLine: "",
    teamId: subject.startsWith("red") ? "Red" : "Blue",
    partyId: subject,
    characterId: "AGENT",
    competitiveTier: 12,
    stats: { score: 5600, roundsPlayed: 29, kills: 20, deaths: 9, assists: 4 },
    ...more,
  };
}

export function wireReply(parts: Wire = {}, matchInfo: Wire = {}): string {
  return JSON.stringify({
    matchInfo: {
      matchId: "match",
      mapId: "/Game/Maps/Ascent/Ascent",
      queueID: "competitive",
      gameMode: "/Game/GameModes/Bomb/BombGameMode.BombGameMode_C",
      gameStartMillis: Date.UTC(2027, 0, 5),
      isCompleted: true,
      completionState: "Completed",
      provisioningFlowID: "Matchmaking",
      ...matchInfo,
    },
    players: SAMPLE_PLAYERS.map((subject) => wirePlayer(subject)),
    teams: [wireTeam("Red", true, 3), wireTeam("Blue", false, 0)],
    roundResults: ["Red", "Red", "Red"].map((team) => wireRound(team)),
    ...parts,
  });
}
