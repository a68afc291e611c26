import type { ReactElement } from "react";

import Button from "@/components/Button";
import { usePermissionCard } from "@/lib/alerts/use-permission-card";

import AdviceCard from "./AdviceCard";

export default function PermissionCard(): ReactElement | null {
  const card = usePermissionCard();
  if (!card) return null;
  return (
    <AdviceCard
      icon="bell-ring-outline"
      tone="accent-ink"
      title="Hear when your skin arrives"
      text="This phone checks your store after each reset, and tells you what is in it and when a wished skin is on sale."
    >
      <Button variant="plain" label="Not now" onPress={card.dismiss} />
      <Button label="Turn on alerts" onPress={card.allow} />
    </AdviceCard>
  );
}
