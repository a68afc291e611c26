import type { ReactElement } from "react";
import { View } from "react-native";

import { formatDate } from "@companion/core/format";
import { recentDays, type DayState } from "@companion/core/streak/history";
import type { Streak } from "@companion/core/streak/streak";
import type { Tone } from "@companion/ui/colors";
import Card from "@/components/Card";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { useNow } from "@/lib/time/use-clock";

const DAYS_SHOWN = 14;

const LOOKS: Record<DayState, { icon: IconName; tone: Tone; says: string }> = {
  opened: { icon: "fire", tone: "warning", says: "opened" },
  shielded: { icon: "shield", tone: "accent-ink", says: "shield used" },
  missed: { icon: "close", tone: "muted", says: "missed" },
  before: {
    icon: "circle-small",
    tone: "muted",
    says: "before the first open",
  },
};

/** The last two weeks, each rotation under the date on which it began. */
export default function RecentDays({
  streak,
}: {
  streak: Streak;
}): ReactElement {
  const now = useNow();
  return (
    <Card className="flex-row flex-wrap justify-center p-1">
      {recentDays(streak, DAYS_SHOWN).map(({ startsAt, state }) => {
        const { icon, tone, says } = LOOKS[state];
        return (
          <View
            key={startsAt}
            accessible
            role="img"
            aria-label={`${formatDate(startsAt, now)}: ${says}`}
            className="w-[14%] items-center py-2"
          >
            <Icon name={icon} tone={tone} size={22} />
            <Text size="caption" tone="muted">
              {new Date(startsAt).getDate()}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
