import type { ReactElement } from "react";

import type { Tone } from "@companion/ui/colors";
import Card from "@/components/Card";
import Text from "@/components/Text";

export default function MetricCard({
  label,
  value,
  spokenValue = value,
  tone,
  isLarge = false,
}: {
  label: string;
  value: string;
  spokenValue?: string;
  tone?: Tone;
  isLarge?: boolean;
}): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      className="min-h-16 flex-1 px-3 py-2.5"
    >
      <Text size="caption" tone="muted">
        {label}
      </Text>
      <Text size={isLarge ? "title" : "heading"} tone={tone} medium>
        {value}
      </Text>
    </Card>
  );
}
