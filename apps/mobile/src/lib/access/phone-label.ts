import { Platform } from "react-native";

/**
 * A sentence that a phone reads in place of a control's text. In a browser the
 * name must contain what is shown (WCAG 2.5.3), so there the text is the name.
 */
export function phoneLabel(sentence: string): string | undefined {
  return Platform.OS === "web" ? undefined : sentence;
}
