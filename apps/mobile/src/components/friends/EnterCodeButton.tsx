import { useState, type ReactElement } from "react";

import { toFailure } from "@companion/core/failure";
import Button from "@/components/Button";
import Field from "@/components/Field";
import Sheet from "@/components/Sheet";
import { useJoinPair } from "@/lib/relay/use-friends";
import { useRuntime } from "@/lib/runtime/use-runtime";

import DemoFriendHint from "./DemoFriendHint";

export default function EnterCodeButton(): ReactElement {
  const { demo } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [code, setCode] = useState("");
  const { mutate, reset, isPending, error } = useJoinPair();

  const type = (text: string): void => {
    setCode(text);
    if (error) reset();
  };
  const pair = (): void => {
    if (isPending) return;
    mutate(code, {
      onSuccess() {
        setCode("");
        setIsOpen(false);
      },
    });
  };
  return (
    <>
      <Button
        label="Enter a code"
        onPress={() => setIsOpen(true)}
        className="flex-1"
      />
      {isOpen && (
        <Sheet title="Pair with a friend" onClose={() => setIsOpen(false)}>
          <Field
            label="Friend's code"
            placeholder="ABCD-2345"
            value={code}
            onChangeText={type}
            onSubmitEditing={pair}
            error={error && toFailure(error).message}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="go"
          />
          {demo && <DemoFriendHint onUse={type} />}
          <Button label="Pair" isBusy={isPending} onPress={pair} />
        </Sheet>
      )}
    </>
  );
}
