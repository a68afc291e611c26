import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { colors } from "@companion/ui/colors";
import { showFailure } from "@/lib/messages/messages";

/** A list's `refreshControl`, which spins until `onRefresh` has settled. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.muted}
        colors={[colors["accent-ink"]]}
        progressBackgroundColor={colors.raised}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh()
            .catch(showFailure)
            .finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}
