import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { colors, type Tone } from "@companion/ui/colors";

import Icon, { type IconName } from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const LOOKS = {
  primary: { box: "bg-accent", tone: "ink" },
  secondary: { box: "border border-outline bg-raised", tone: "ink" },
  danger: { box: "border border-outline bg-loss-wash", tone: "loss" },
  plain: { box: "", tone: "accent-ink" },
} satisfies Record<string, { box: string; tone: Tone }>;

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  disabled = false,
  className = "",
}: {
  label: string;
  onPress(): void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}): ReactElement {
  const { box, tone } = LOOKS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      // Without a label, Android reads "busy" in place of the text, also afterwards.
      aria-label={label}
      aria-busy={isBusy}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 px-4 py-2 ${box} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text size="small" medium tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
