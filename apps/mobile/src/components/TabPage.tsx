import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import { useIsFocused } from "expo-router";

export const IsTabContext = createContext(false);

/** Native tabs all mount at launch. This holds a tab's content back until it is shown. */
export default function TabPage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  return <IsTabContext value>{wasShown && children}</IsTabContext>;
}
