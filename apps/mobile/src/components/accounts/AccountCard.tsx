import type { ReactElement } from "react";
import { View } from "react-native";

import {
  accountName,
  needsSignIn,
  REGION_NAMES,
  type Account,
} from "@companion/core/account";
import { formatNumber } from "@companion/core/format";
import { rankName } from "@companion/core/match/labels";
import IconButton from "@/components/IconButton";
import Notice from "@/components/Notice";
import Picture from "@/components/Picture";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useAccountRank } from "@/lib/accounts/use-account-rank";
import { useCatalogPart } from "@/lib/catalog/use-catalog";

export default function AccountCard({
  account,
  isActive,
  onSwitch,
  onSignIn,
  onRemove,
}: {
  account: Account;
  isActive: boolean;
  onSwitch(): void;
  onSignIn(): void;
  onRemove(): void;
}): ReactElement {
  const names = useCatalogPart("game");
  const { rank, isLoading } = useAccountRank(account);
  const name = accountName(account);
  const isCramped = useIsCramped();
  const noRank = isLoading ? "Loading rank…" : "Rank not available";

  return (
    <View>
      <View
        className={`bg-card flex-row items-center border pr-1 ${isActive ? "border-accent-ink" : "border-border"}`}
      >
        <Touchable
          onPress={onSwitch}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3"
        >
          {!isCramped && (
            <Picture
              url={rank && names?.ranks[rank.tier]?.image}
              width={40}
              height={40}
              placeholder="account-outline"
            />
          )}
          <View className="flex-1">
            <Text medium>{name}</Text>
            <Text size="small" tone={rank ? "ink" : "muted"}>
              {rank ? rankName(names, rank.tier) : noRank}
              {rank && rank.tier > 0
                ? ` · ${formatNumber(rank.rr)}\u00a0RR`
                : ""}
            </Text>
            <Text size="caption" tone="muted">
              {isActive && (
                <Text size="caption" tone="accent-ink" medium>
                  {"Active · "}
                </Text>
              )}
              {account.region ? REGION_NAMES[account.region] : "No region yet"}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      </View>
      {needsSignIn(account) && (
        <Notice
          icon="alert-circle-outline"
          text="Signed out. Its data is kept."
          action={{ label: "Sign in again", onPress: onSignIn }}
        />
      )}
    </View>
  );
}
