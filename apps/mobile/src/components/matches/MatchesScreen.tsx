import type { ReactElement } from "react";

import AccountButton from "@/components/AccountButton";
import Screen from "@/components/Screen";
import { useAccount } from "@/lib/accounts/use-account";

import MatchList from "./MatchList";

export default function MatchesScreen(): ReactElement {
  const { id } = useAccount();
  return (
    <Screen title="Matches" scrolls={false} actions={<AccountButton />}>
      <MatchList key={id} />
    </Screen>
  );
}
