import type { ReactElement } from "react";

import { router } from "expo-router";

import { accountName } from "@companion/core/account";
import { useAccount } from "@/lib/accounts/use-account";

import IconButton from "./IconButton";

export default function AccountButton(): ReactElement {
  return (
    <IconButton
      icon="account-circle"
      label={`Accounts, now ${accountName(useAccount())}`}
      onPress={() => router.push("/accounts")}
    />
  );
}
