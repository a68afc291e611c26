import type { ReactElement } from "react";
import { View } from "react-native";

import { addMonths } from "@companion/core/history/calendar";
import { monthLabel } from "@companion/core/history/labels";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";

export default function MonthBar({
  month,
  first,
  last,
  onChange,
}: {
  month: string;
  first: string;
  last: string;
  onChange(month: string): void;
}): ReactElement {
  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label="Previous month"
        disabled={month <= first}
        onPress={() => onChange(addMonths(month, -1))}
        className="size-12 items-center justify-center"
      >
        <Icon name="chevron-left" />
      </Touchable>
      <Text role="heading" medium className="flex-1 text-center">
        {monthLabel(month)}
      </Text>
      <Touchable
        aria-label="Next month"
        disabled={month >= last}
        onPress={() => onChange(addMonths(month, 1))}
        className="size-12 items-center justify-center"
      >
        <Icon name="chevron-right" />
      </Touchable>
    </View>
  );
}
