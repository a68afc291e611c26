import type { ReactElement } from "react";

import AccountButton from "@/components/AccountButton";
import Screen from "@/components/Screen";
import { useAccount } from "@/lib/accounts/use-account";
import { useSyncProgress } from "@/lib/matches/use-archive-sync";

import MatchList from "./MatchList";
import SyncProgressBar from "./SyncProgressBar";

export default function MatchesScreen(): ReactElement {
  const { id } = useAccount();
  const progress = useSyncProgress();
  return (
    <Screen
      title="Matches"
      scrolls={false}
      actions={<AccountButton />}
      footer={progress?.total ? <SyncProgressBar {...progress} /> : null}
    >
      <MatchList key={id} />
    </Screen>
  );
}
