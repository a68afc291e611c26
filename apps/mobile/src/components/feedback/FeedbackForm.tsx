import type { ReactElement } from "react";
import { View } from "react-native";

import { toFailure } from "@companion/core/failure";
import { formatNumber } from "@companion/core/format";
import { MAX_FEEDBACK_LENGTH } from "@companion/core/relay/limits";
import { characterCount, tidyFeedback } from "@companion/core/relay/text";
import Button from "@/components/Button";
import Field from "@/components/Field";
import Text from "@/components/Text";
import { useFeedbackForm } from "@/lib/relay/use-feedback";

export default function FeedbackForm(): ReactElement {
  const { text, setText, send, isSending, error } = useFeedbackForm();
  const count = characterCount(tidyFeedback(text));
  const isOver = count > MAX_FEEDBACK_LENGTH;
  return (
    <View className="gap-2">
      <Field
        label="Your feedback"
        placeholder="What is broken, or missing?"
        multiline
        textAlignVertical="top"
        className="max-h-48"
        style={{ minHeight: 112 }}
        value={text}
        onChangeText={setText}
        readOnly={isSending}
        error={error && toFailure(error).message}
      />
      <View className="flex-row justify-between gap-3">
        <Text size="caption" tone="muted" className="flex-1">
          Anonymous, with the app&apos;s version.
        </Text>
        <Text size="caption" tone={isOver ? "loss" : "muted"}>
          {isOver && "Too long: "}
          {formatNumber(count)} / {formatNumber(MAX_FEEDBACK_LENGTH)}
        </Text>
      </View>
      <Button label="Send feedback" isBusy={isSending} onPress={send} />
    </View>
  );
}
