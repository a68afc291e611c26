import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber } from "@companion/core/format";
import Text from "@/components/Text";
import { useWallet } from "@/lib/store/use-store";

function unit(name: string): ReactElement {
  return <Text size="small" tone="muted">{` ${name}`}</Text>;
}

export default function WalletBalances(): ReactElement | null {
  const wallet = useWallet();
  if (!wallet) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`You have ${formatNumber(wallet.vp)} VP, ${formatNumber(wallet.radianite)} Radianite and ${formatNumber(wallet.kingdomCredits)} Kingdom Credits`}
      className="max-w-full grow items-end pb-1"
    >
      <Text size="small">
        {formatNumber(wallet.vp)}
        {unit("VP")}
      </Text>
      <Text size="small" className="text-right">
        {formatNumber(wallet.radianite)}
        {unit("RP · ")}
        {formatNumber(wallet.kingdomCredits)}
        {unit("KC")}
      </Text>
    </View>
  );
}
