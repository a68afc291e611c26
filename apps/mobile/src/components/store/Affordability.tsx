import type { ReactElement } from "react";

import { formatNumber } from "@companion/core/format";
import { shortfall } from "@companion/core/store/wallet";
import Text from "@/components/Text";
import { useOwnedSkins, useWallet } from "@/lib/store/use-store";

/** "Owned", "350 short" or "Affordable". Nothing until the wallet is known. */
export default function Affordability({
  skinId,
  costVP,
}: {
  skinId: string;
  costVP: number;
}): ReactElement | null {
  const isOwned = useOwnedSkins().has(skinId);
  const short = shortfall(costVP, useWallet());
  if (!isOwned && short === null) return null;
  const isShort = !isOwned && short !== 0;
  return (
    <Text size="caption" tone={isShort ? "muted" : "win"}>
      {isOwned
        ? "Owned"
        : isShort
          ? `${formatNumber(short)} short`
          : "Affordable"}
    </Text>
  );
}
