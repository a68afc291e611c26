import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { formatNumber, plural } from "@companion/core/format";
import type { Feature } from "@companion/core/relay/features";
import { colors } from "@companion/ui/colors";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { useVote } from "@/lib/relay/use-feedback";

export default function FeatureRow({
  feature,
}: {
  feature: Feature;
}): ReactElement {
  const { title, description, votes, voted } = feature;
  const { toggle, isPending } = useVote(feature);
  const total = votes === null ? "" : ` ${plural(votes, "vote")}`;
  return (
    <Touchable
      role="checkbox"
      aria-checked={voted}
      aria-busy={isPending}
      aria-label={`${title}. ${description}${total}`}
      disabled={isPending}
      onPress={toggle}
      className="border-border bg-card flex-row items-center gap-3 border py-2.5 pr-2.5 pl-4"
    >
      <View className="flex-1">
        <Text medium>{title}</Text>
        <Text size="small" tone="muted">
          {description}
        </Text>
      </View>
      <View
        className={`min-h-12 min-w-12 items-center justify-center border px-1 ${voted ? "border-accent bg-accent" : "border-outline bg-raised"}`}
      >
        {isPending ? (
          <ActivityIndicator color={colors.ink} aria-hidden />
        ) : (
          <>
            <Icon name={voted ? "check" : "chevron-up"} size={20} />
            <Text size="caption" medium>
              {votes === null ? "Vote" : formatNumber(votes)}
            </Text>
          </>
        )}
      </View>
    </Touchable>
  );
}
