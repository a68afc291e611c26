import { useState } from "react";
import { Share } from "react-native";

import { setStringAsync } from "expo-clipboard";

import { formatCode, invitationText } from "@companion/core/relay/code";

export function useInvitation(code: string): {
  share(): void;
  copy(): void;
  isCopied: boolean;
} {
  const [copied, setCopied] = useState<string | null>(null);
  const copy = (): void =>
    void setStringAsync(formatCode(code)).then(
      (isDone) => setCopied(isDone ? code : null),
      () => setCopied(null),
    );
  return {
    // Most desktop browsers have no share sheet.
    share: () =>
      void Share.share({ message: invitationText(code) }).catch(copy),
    copy,
    isCopied: copied === code,
  };
}
