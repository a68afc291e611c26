import { authRoutes, submitLogin, type LoginResult } from "./auth/routes";
import { CATALOG_HOST, catalogRoutes } from "./catalog/routes";
import { answerGameCall } from "./game";
import { dispatch, type Answer, type Request } from "./http";
import type { MatchScript } from "./matches/script";
import { makePlayers, type Player } from "./players";
import { RECORDED_PLAYER, type Recordings } from "./replay/recordings";
import { DAY, dayOf } from "./time";

export const FAULTS = [
  "offline",
  "rate-limited",
  "maintenance",
  "signed-out",
] as const;

export type Fault = (typeof FAULTS)[number];

/** All that changes in a stand-in. It is plain JSON, so the demo can save it. */
export interface StandInState {
  /** The day on which the data is centred: a Night Market is live then. */
  firstDay: number;
  clockOffset: number;
  faults: Fault[];
  /** Skin level ids that lead the daily store, by "puuid/day". */
  pinnedOffers: Record<string, string[]>;
  /** Absent while the matches are the seeded ones. */
  matches?: MatchScript;
}

export interface StandInOptions {
  clock: () => number;
  seed?: number;
  playerCount?: number;
  skinCount?: number;
  /** Replays this folder in place of the seeded data. */
  recordings?: Recordings;
  state?: StandInState;
}

/** May change the usual answer, replace it, throw, or never resolve. */
export type Interceptor = (
  request: Request,
  usual: () => Promise<Answer>,
) => Answer | Promise<Answer>;

interface FetchOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

interface FetchResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** A fake Riot and catalog that speak their wire formats, as a fetch function. */
export class StandIn {
  readonly seed: number;
  readonly skinCount: number;
  readonly recordings?: Recordings;
  readonly players: Player[];
  readonly state: StandInState;
  /** Every request so far. */
  readonly requests: Request[] = [];
  readonly #clock: () => number;
  readonly #intercepts = new Set<{
    pattern: RegExp;
    answer: Interceptor;
    times: number;
  }>();

  constructor(options: StandInOptions) {
    this.#clock = options.clock;
    this.seed = options.seed ?? 1;
    this.skinCount = options.skinCount ?? 1400;
    this.recordings = options.recordings;
    this.players = options.recordings
      ? [RECORDED_PLAYER]
      : makePlayers(this.seed, options.playerCount ?? 2);
    this.state = options.state ?? {
      firstDay: dayOf(options.clock()),
      clockOffset: 0,
      faults: [],
      pinnedOffers: {},
    };
  }

  player(index: number): Player {
    const player = this.players[index];
    if (!player) throw new Error(`The stand-in has no player ${index}.`);
    return player;
  }

  now(): number {
    return this.#clock() + this.state.clockOffset;
  }

  advance(ms: number): void {
    this.state.clockOffset += ms;
  }

  /** Moves the clock to a minute after the next reset. */
  passReset(): void {
    this.advance((dayOf(this.now()) + 1) * DAY + 60_000 - this.now());
  }

  /** Puts these skins first in a player's store, `daysAhead` rotations on. */
  pinOffers(puuid: string, levelIds: string[], daysAhead = 0): void {
    this.state.pinnedOffers[`${puuid}/${dayOf(this.now()) + daysAhead}`] =
      levelIds;
  }

  has(fault: Fault): boolean {
    return this.state.faults.includes(fault);
  }

  setFault(fault: Fault, isOn: boolean): void {
    const others = this.state.faults.filter((other) => other !== fault);
    this.state.faults = isOn ? [...others, fault] : others;
  }

  /** Answers the next `times` requests whose address matches. Returns an undo. */
  intercept(
    pattern: RegExp,
    answer: Answer | Interceptor,
    times = Infinity,
  ): () => void {
    const entry = {
      pattern,
      answer: typeof answer === "function" ? answer : () => answer,
      times,
    };
    this.#intercepts.add(entry);
    return () => void this.#intercepts.delete(entry);
  }

  /** What Riot's page does when this player signs in on it. */
  submitLogin(authorizeUrl: string, player: Player): LoginResult {
    return submitLogin(this, new URL(authorizeUrl), player);
  }

  readonly fetch = async (
    address: string,
    options: FetchOptions = {},
  ): Promise<FetchResponse> => {
    const request = {
      method: options.method ?? "GET",
      url: new URL(address),
      headers: Object.fromEntries(
        Object.entries(options.headers ?? {}).map(([name, value]) => [
          name.toLowerCase(),
          value,
        ]),
      ),
      body: options.body ?? "",
    };
    this.requests.push(request);
    if (this.has("offline")) throw new TypeError("Network request failed");

    const usual = (): Promise<Answer> => this.#answer(request);
    const intercept = [...this.#intercepts].find(
      ({ pattern, times }) => times > 0 && pattern.test(address),
    );
    if (intercept) intercept.times--;
    const answer = await (intercept
      ? intercept.answer(request, usual)
      : usual());
    const headers: Record<string, string> = {
      date: new Date(this.now()).toUTCString(),
      ...answer.headers,
    };
    return {
      status: answer.status,
      headers: { get: (name) => headers[name.toLowerCase()] ?? null },
      text: async () => answer.body,
    };
  };

  async #answer(request: Request): Promise<Answer> {
    const call = { ...request, standIn: this };
    const { hostname } = request.url;
    if (hostname === CATALOG_HOST) return dispatch(catalogRoutes, call);
    if (this.has("rate-limited")) return { status: 429, body: "" };
    if (hostname.endsWith(".riotgames.com")) return dispatch(authRoutes, call);
    if (hostname.endsWith(".a.pvp.net")) return answerGameCall(call);
    throw new TypeError(`The stand-in does not play ${hostname}.`);
  }
}
