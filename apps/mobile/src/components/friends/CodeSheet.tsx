import type { ReactElement } from "react";
import { View } from "react-native";

import { formatCode } from "@companion/core/relay/code";
import type { PairingCode } from "@companion/core/relay/friend";
import Button from "@/components/Button";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import TimeLeft from "@/components/TimeLeft";
import { useInvitation } from "@/lib/relay/use-invitation";

export default function CodeSheet({
  code: { code, expiresAt },
  onRenew,
  onClose,
}: {
  code: PairingCode;
  onRenew(): void;
  onClose(): void;
}): ReactElement {
  const { share, copy, isCopied } = useInvitation(code);
  return (
    <Sheet title="Your pairing code" onClose={onClose}>
      <View className="border-border bg-background items-center gap-1 border px-2 py-4">
        <Text
          size="display"
          medium
          selectable
          maxFontSizeMultiplier={1.3}
          aria-label={[...code].join(" ")}
          className="text-center"
        >
          {formatCode(code)}
        </Text>
        <TimeLeft endsAt={expiresAt} prefix="Works once, for the next" />
      </View>
      <Text size="small" tone="muted">
        Whoever enters it becomes your friend, so send it to one person.
      </Text>
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          icon={isCopied ? "check" : "content-copy"}
          label={isCopied ? "Copied" : "Copy"}
          onPress={copy}
          className="flex-1"
        />
        <Button
          icon="share-variant"
          label="Share"
          onPress={share}
          className="flex-1"
        />
      </View>
      <Button variant="plain" label="Create another code" onPress={onRenew} />
    </Sheet>
  );
}
