import type { ReactElement } from "react";
import { View } from "react-native";

import { formatTime } from "@companion/core/format";
import { rrText, rrTone, type RrUpdate } from "@companion/core/rank/rr";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";

export default function DodgeLine({ rr }: { rr: RrUpdate }): ReactElement {
  return (
    <Card accessible className="mb-2 flex-row items-center gap-3 px-3 py-2">
      <View className="w-11 items-center">
        <Icon name="exit-run" tone="muted" size={18} />
      </View>
      <Text size="small" tone="muted" className="flex-1">
        Dodge · {formatTime(rr.startedAt)}
      </Text>
      <Text size="small" tone={rrTone(rr.earned)}>
        {rrText(rr.earned)}
      </Text>
    </Card>
  );
}
