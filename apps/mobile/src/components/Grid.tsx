import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

/** Two cards abreast, of equal height; one when the text is very large. */
export default function Grid({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className={`p-[5px] ${fontScale > 1.5 ? "w-full" : "w-1/2"}`}>
          {child}
        </View>
      ))}
    </View>
  );
}
