import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

/** Anything that can be tapped: at least 44 points high, and dimmed while pressed. */
export default function Touchable({
  className = "",
  disabled,
  ...props
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-11 active:opacity-60 ${disabled ? "opacity-50" : ""} ${className}`}
      {...props}
    />
  );
}
