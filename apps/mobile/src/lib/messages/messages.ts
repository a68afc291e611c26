import { create } from "zustand";

import { toFailure } from "@companion/core/failure";
import { announce } from "@/lib/access/use-announcement";

export interface Message {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const useMessages = create<{ message: Message | null }>(() => ({
  message: null,
}));

/** Docks a message at the bottom of the screen, in place of the last one. */
export function showMessage(message: Message): void {
  useMessages.setState({ message });
  announce(message.text);
}

export function dismissMessage(): void {
  useMessages.setState({ message: null });
}

export function showFailure(error: unknown): void {
  showMessage({ text: toFailure(error).message, isError: true });
}
