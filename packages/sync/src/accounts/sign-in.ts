import { Failure } from "@companion/core/failure";
import {
  browserSignInUrl,
  grantFromPastedAddress,
} from "@companion/riot/sign-in/browser-flow";
import {
  AUTH_ORIGIN,
  type Attempt,
  type Grant,
} from "@companion/riot/sign-in/credential";
import {
  fetchName,
  fetchRegion,
  nameInTokens,
} from "@companion/riot/sign-in/identity";
import { claimsOf } from "@companion/riot/sign-in/tokens";
import {
  canRenew,
  isCallback,
  tokensFromCallback,
  webViewSignInUrl,
} from "@companion/riot/sign-in/web-view-flow";

import { accountScope } from "../records/record";
import type { Sync } from "../sync";
import {
  accountsRecord,
  putAccount,
  readAccount,
  switchAccount,
} from "./accounts";
import { finishRemovals } from "./remove-account";

export interface WebViewSignIn {
  url: string;
  /** The address whose cookies `finish` needs. */
  cookieUrl: string;
  isCallback(url: string): boolean;
  canRenew(cookies: Record<string, string>): boolean;
  finish(callbackUrl: string, cookies: Record<string, string>): Promise<string>;
}

export interface BrowserSignIn {
  url: string;
  finish(pastedAddress: string): Promise<string>;
}

export function newAttempt({ ports }: Sync): Attempt {
  return {
    state: ports.crypto.randomToken(),
    nonce: ports.crypto.randomToken(),
  };
}

/** Until the account is saved, so that a kill leaves no secret that nothing would delete. */
async function listForRemovalIfNew(sync: Sync, id: string): Promise<void> {
  if (await readAccount(sync, id)) return;
  if ((await sync.records.keys(accountScope(id))).length > 0) return;
  await sync.records.update(accountsRecord, (accounts) => ({
    ...accounts,
    removing: [...accounts.removing, id],
  }));
}

/** Saves the account, keeping all it had before, and makes it the active one. */
async function enroll(sync: Sync, grant: Grant): Promise<string> {
  const { network } = sync;
  const { tokens } = grant;
  const id = claimsOf(tokens.accessToken).sub;
  // The player can pick the region, and the store does not need the name.
  const [region, name] = await Promise.all([
    fetchRegion(network, tokens, sync.now()).catch(() => null),
    nameInTokens(tokens) ??
      fetchName(network, tokens.accessToken, sync.now()).catch(() => null),
  ]);
  await finishRemovals(sync);
  await listForRemovalIfNew(sync, id);
  await sync.sessions.adopt(id, grant);
  const known = await readAccount(sync, id);
  await putAccount(sync, {
    id,
    gameName: name?.gameName ?? known?.gameName ?? "",
    tag: name?.tag ?? known?.tag ?? "",
    region: region ?? known?.region ?? null,
    addedAt: known?.addedAt ?? sync.now(),
    signedOutAt: null,
  });
  await switchAccount(sync, id);
  return id;
}

export function beginWebViewSignIn(sync: Sync): WebViewSignIn {
  const attempt = newAttempt(sync);
  return {
    url: webViewSignInUrl(attempt),
    cookieUrl: `${AUTH_ORIGIN}/`,
    isCallback,
    canRenew,
    async finish(callbackUrl, cookies) {
      const tokens = tokensFromCallback(callbackUrl, attempt);
      if (!canRenew(cookies)) {
        throw new Failure("sign-in", {
          message:
            "Riot gave no way to stay signed in. Try again with “Stay signed in” ticked, or use the browser.",
        });
      }
      return enroll(sync, { tokens, credential: { kind: "cookies", cookies } });
    },
  };
}

export async function beginBrowserSignIn(sync: Sync): Promise<BrowserSignIn> {
  const verifier = sync.ports.crypto.randomToken();
  const attempt = {
    ...newAttempt(sync),
    verifier,
    challenge: await sync.ports.crypto.sha256Base64Url(verifier),
  };
  return {
    url: browserSignInUrl(attempt),
    async finish(pasted) {
      const grant = await grantFromPastedAddress(
        sync.network,
        pasted,
        attempt,
        sync.now(),
      );
      return enroll(sync, grant);
    },
  };
}
