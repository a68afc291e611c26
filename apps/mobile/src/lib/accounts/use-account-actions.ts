import { useMutation } from "@tanstack/react-query";

import { accountName, type Account } from "@companion/core/account";
import { switchAccount } from "@companion/sync/accounts/accounts";
import { removeAccount } from "@companion/sync/accounts/remove-account";
import { showMessage } from "@/lib/messages/messages";
import { useSync } from "@/lib/runtime/use-runtime";

export function useAccountActions(): {
  /** `then` runs once the switch is saved. */
  switchTo(account: Account, then: () => void): void;
  remove(account: Account): void;
} {
  const sync = useSync();
  const switching = useMutation({
    mutationFn: ({ id }: Account) => switchAccount(sync, id),
  });
  const removing = useMutation({
    mutationFn: ({ id }: Account) => removeAccount(sync, id),
    onSuccess: (_, account) =>
      showMessage({ text: `${accountName(account)} was removed.` }),
  });
  return {
    switchTo: (account, then) =>
      switching.mutate(account, { onSuccess: () => then() }),
    remove: removing.mutate,
  };
}
