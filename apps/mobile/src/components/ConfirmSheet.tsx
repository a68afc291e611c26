import type { ReactElement } from "react";

import Button from "./Button";
import Sheet from "./Sheet";
import Text from "./Text";

/** Asks before something that cannot be undone. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <Button
        variant="danger"
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
