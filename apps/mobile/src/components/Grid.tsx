import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useIsCramped } from "@/lib/access/use-is-cramped";

/** Two cards abreast, of equal height; one when the text is very large. */
export default function Grid({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className={`p-[5px] ${isCramped ? "w-full" : "w-1/2"}`}>
          {child}
        </View>
      ))}
    </View>
  );
}
