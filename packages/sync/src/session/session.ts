import { Mutex } from "async-mutex";

import type { Account } from "@companion/core/account";
import { Failure } from "@companion/core/failure";
import { MINUTE, SECOND } from "@companion/core/time";
import { renewWithRefreshToken } from "@companion/riot/sign-in/browser-flow";
import type { Credential, Grant } from "@companion/riot/sign-in/credential";
import {
  fetchEntitlementToken,
  nameInTokens,
} from "@companion/riot/sign-in/identity";
import { claimsOf } from "@companion/riot/sign-in/tokens";
import { renewWithCookies } from "@companion/riot/sign-in/web-view-flow";

import { changeAccount, readAccount } from "../accounts/accounts";
import { newAttempt } from "../accounts/sign-in";
import type { Sync } from "../sync";
import { Vault } from "./vault";

/** Riot sometimes refuses a good session twice, so it is asked three times. */
const PAUSES = [0, 1 * SECOND, 3 * SECOND];
const EXPIRY_MARGIN = MINUTE;
const FORMAT_VERSION = 1;

interface Saved {
  v: typeof FORMAT_VERSION;
  credential: Credential;
  accessToken: string;
  entitlementToken: string | null;
  expiresAt: number;
}

export interface Access {
  accessToken: string;
  entitlementToken: string;
}

function parseSaved(text: string | null): Saved | null {
  try {
    const saved = JSON.parse(text ?? "null") as Saved | null;
    return saved?.v === FORMAT_VERSION ? saved : null;
  } catch {
    return null;
  }
}

/** One account's tokens. Its lock allows one renewal at a time. */
export class Session {
  readonly #lock = new Mutex();
  readonly #vault: Vault;
  readonly #name: string;
  #saved: Saved | null = null;
  /** A rotated credential stays in memory until the keychain has taken it. */
  #isWritten = true;

  constructor(
    private readonly sync: Sync,
    private readonly accountId: string,
  ) {
    this.#vault = new Vault(sync.ports.secrets);
    this.#name = `session.${accountId}`;
  }

  /** Usable tokens, renewed if they have expired or are the `refused` ones. */
  access(refused?: Access): Promise<Access> {
    return this.#lock.runExclusive(async () => {
      const account = await readAccount(this.sync, this.accountId);
      if (!account || account.signedOutAt !== null)
        throw new Failure("signed-out");
      let saved = await this.#load(account);
      const isExpired = saved.expiresAt - EXPIRY_MARGIN <= this.sync.now();
      if (isExpired || saved.accessToken === refused?.accessToken) {
        const grant = await this.#renew(saved.credential);
        saved = await this.#keepGrant(grant);
        const name = nameInTokens(grant.tokens);
        if (
          name &&
          (name.gameName !== account.gameName || name.tag !== account.tag)
        )
          await changeAccount(this.sync, this.accountId, name);
      }
      const { accessToken } = saved;
      let { entitlementToken } = saved;
      if (!entitlementToken) {
        const { network } = this.sync;
        entitlementToken = await fetchEntitlementToken(
          network,
          accessToken,
          this.sync.now(),
        );
        await this.#keep({ ...saved, entitlementToken });
      }
      return { accessToken, entitlementToken };
    });
  }

  async adopt(grant: Grant): Promise<void> {
    await this.#lock.runExclusive(() => this.#keepGrant(grant));
  }

  forget(): Promise<void> {
    return this.#lock.runExclusive(() => {
      this.#saved = null;
      this.#isWritten = true;
      return this.#vault.remove(this.#name);
    });
  }

  async #load({ id, secretsMissingAt }: Account): Promise<Saved> {
    this.#saved ??= parseSaved(await this.#vault.read(this.#name));
    // Secrets stay on one phone, so a restored account has none.
    const since = this.#saved
      ? undefined
      : (secretsMissingAt ?? this.sync.now());
    if (since !== secretsMissingAt)
      await changeAccount(this.sync, id, { secretsMissingAt: since });
    if (!this.#saved) throw new Failure("signed-out");
    return this.#isWritten ? this.#saved : this.#keep(this.#saved);
  }

  async #keep(saved: Saved): Promise<Saved> {
    this.#saved = saved;
    this.#isWritten = false;
    await this.#vault.write(this.#name, JSON.stringify(saved));
    this.#isWritten = true;
    return saved;
  }

  #keepGrant({ credential, tokens }: Grant): Promise<Saved> {
    return this.#keep({
      v: FORMAT_VERSION,
      credential,
      accessToken: tokens.accessToken,
      entitlementToken: null,
      expiresAt: this.sync.now() + tokens.lifetime,
    });
  }

  async #renew(credential: Credential): Promise<Grant> {
    const { sync, accountId } = this;
    for (const pause of PAUSES) {
      if (pause > 0) await sync.ports.clock.sleep(pause);
      const grant = await (credential.kind === "cookies"
        ? renewWithCookies(
            sync.network,
            credential.cookies,
            newAttempt(sync),
            sync.now(),
          )
        : renewWithRefreshToken(
            sync.network,
            credential.refreshToken,
            sync.now(),
          ));
      if (!grant) continue;
      if (claimsOf(grant.tokens.accessToken).sub === accountId) return grant;
      throw new Failure("unavailable", {
        message:
          "Riot answered for another account, so its answer was not used.",
      });
    }
    await changeAccount(sync, accountId, { signedOutAt: sync.now() });
    throw new Failure("signed-out");
  }
}
