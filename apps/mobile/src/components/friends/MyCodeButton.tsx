import { useState, type ReactElement } from "react";

import Button from "@/components/Button";
import { useCreateCode, useOpenCode } from "@/lib/relay/use-friends";

import CodeSheet from "./CodeSheet";

export default function MyCodeButton(): ReactElement {
  const code = useOpenCode();
  const { mutate, isPending } = useCreateCode();
  const [isOpen, setIsOpen] = useState(false);
  const create = (): void => {
    setIsOpen(false);
    mutate(undefined, { onSuccess: () => setIsOpen(true) });
  };
  return (
    <>
      <Button
        variant="secondary"
        label={code ? "Show my code" : "Create a code"}
        isBusy={isPending}
        onPress={code ? () => setIsOpen(true) : create}
        className="flex-1"
      />
      {isOpen && code && (
        <CodeSheet
          code={code}
          onRenew={create}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
