import type { ReactElement } from "react";
import { View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export interface Choice<T> {
  value: T;
  label: string;
  detail?: string;
}

export default function ChoiceList<T>({
  label,
  choices,
  value,
  onChange,
}: {
  label: string;
  choices: Choice<T>[];
  value: T | undefined;
  onChange(value: T): void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Touchable
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          className="border-border min-h-12 flex-row items-center gap-3 border-t py-2"
        >
          <View className="flex-1">
            <Text tone={choice.value === value ? "accent-ink" : "ink"}>
              {choice.label}
            </Text>
            {choice.detail ? (
              <Text size="small" tone="muted">
                {choice.detail}
              </Text>
            ) : null}
          </View>
          {choice.value === value && (
            <Icon name="check" tone="accent-ink" size={20} />
          )}
        </Touchable>
      ))}
    </View>
  );
}
