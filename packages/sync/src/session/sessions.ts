import { Failure, isFailure } from "@companion/core/failure";
import {
  remedyFor,
  sendToGame,
  type Game,
  type GameRequest,
} from "@companion/riot/game";
import { refusalOf } from "@companion/riot/http/refusal";
import type { Grant } from "@companion/riot/sign-in/credential";

import { readAccount } from "../accounts/accounts";
import { checkVersion, readClientVersion } from "../catalog/version";
import type { Sync } from "../sync";
import { Session } from "./session";

/** Makes calls to the game as any saved account, renewing where needed. */
export class Sessions {
  readonly #sessions = new Map<string, Session>();
  /** By account and service, so that a busy match sync cannot block the store. */
  readonly #waits = new Map<string, { since: number; failure: Failure }>();

  constructor(private readonly sync: Sync) {}

  game(accountId: string): Game {
    return {
      puuid: accountId,
      call: (request) => this.#unlessLimited(accountId, request),
    };
  }

  adopt(accountId: string, grant: Grant): Promise<void> {
    return this.#session(accountId).adopt(grant);
  }

  forget(accountId: string): Promise<void> {
    return this.#session(accountId).forget();
  }

  #session(accountId: string): Session {
    const session =
      this.#sessions.get(accountId) ?? new Session(this.sync, accountId);
    this.#sessions.set(accountId, session);
    return session;
  }

  /** Until a rate limit ends, calls fail at once and nothing is sent. */
  async #unlessLimited(
    accountId: string,
    request: GameRequest,
  ): ReturnType<Game["call"]> {
    const key = `${accountId}/${request.path.split("/")[1]}`;
    const wait = this.#waits.get(key);
    const now = this.sync.now();
    if (wait && wait.since <= now && now < (wait.failure.retryAt ?? 0))
      throw wait.failure;
    try {
      return await this.#call(accountId, request);
    } catch (error) {
      if (isFailure(error, "rate-limited"))
        this.#waits.set(key, { since: this.sync.now(), failure: error });
      throw error;
    }
  }

  async #call(
    accountId: string,
    request: GameRequest,
  ): ReturnType<Game["call"]> {
    const { sync } = this;
    const session = this.#session(accountId);
    let access = await session.access();
    let clientVersion = await readClientVersion(sync);
    const region = (await readAccount(sync, accountId))?.region;
    if (!region)
      throw new Failure("invalid", {
        message: "Pick this account's region first.",
      });

    const tried = new Set<string>();
    for (;;) {
      const sentAt = sync.ports.clock.now();
      const reply = await sendToGame(
        sync.network,
        { ...access, region, clientVersion },
        request,
      );
      if (reply.status === 200) {
        const serverNow = await sync.serverClock.observe(
          reply.header("date"),
          sentAt,
        );
        return { text: reply.text, serverNow };
      }
      const remedy = remedyFor(reply);
      if (remedy === "new-version" && tried.has(remedy))
        throw new Failure("outdated");
      if (!remedy || tried.has(remedy)) throw refusalOf(reply, sync.now());
      tried.add(remedy);
      if (remedy === "renew") access = await session.access(access);
      else ({ clientVersion } = await checkVersion(sync));
    }
  }
}
