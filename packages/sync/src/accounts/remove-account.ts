import { accountScope } from "../records/record";
import type { Sync } from "../sync";
import { accountsRecord } from "./accounts";

/** Deletes what removed accounts left, including after a kill halfway. */
export async function finishRemovals(sync: Sync): Promise<void> {
  const { removing } = await sync.records.read(accountsRecord);
  for (const accountId of removing) {
    await sync.records.removeScope(accountScope(accountId));
    await sync.sessions.forget(accountId);
    await sync.records.update(accountsRecord, (accounts) => ({
      ...accounts,
      removing: accounts.removing.filter((id) => id !== accountId),
    }));
  }
}

/** Deletes an account's secrets and every one of its records. */
export async function removeAccount(
  sync: Sync,
  accountId: string,
): Promise<void> {
  await sync.records.update(accountsRecord, ({ list, activeId, removing }) => {
    const rest = list.filter(({ id }) => id !== accountId);
    return {
      list: rest,
      activeId: activeId === accountId ? (rest[0]?.id ?? null) : activeId,
      removing: [...removing, accountId],
    };
  });
  await finishRemovals(sync);
}
