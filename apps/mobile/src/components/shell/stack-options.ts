import { colors } from "@companion/ui/colors";

/** Each screen draws its own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
