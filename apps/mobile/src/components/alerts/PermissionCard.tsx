import type { ReactElement } from "react";
import { View } from "react-native";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { usePermissionCard } from "@/lib/alerts/use-permission-card";

export default function PermissionCard(): ReactElement | null {
  const card = usePermissionCard();
  if (!card) return null;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <Icon name="bell-ring-outline" tone="accent-ink" size={22} />
        <View className="flex-1">
          <Text role="heading" medium>
            Hear when your skin arrives
          </Text>
          <Text size="small" tone="muted">
            This phone checks your store after each reset, and tells you what is
            in it and when a wished skin is on sale.
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button variant="plain" label="Not now" onPress={card.dismiss} />
        <Button label="Turn on alerts" onPress={card.allow} />
      </View>
    </Card>
  );
}
