import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

/** Takes the height that is left, and tells its content how much room there is. */
export default function StoryRoom({
  children,
}: {
  children(room: { width: number; height: number }): ReactNode;
}): ReactElement {
  const [room, setRoom] = useState<{ width: number; height: number }>();
  return (
    <View
      testID="story-room"
      className="mx-5 mb-2 flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen beneath another is laid out with no size.
        if (layout.height > 0) setRoom(layout);
      }}
    >
      {room && children(room)}
    </View>
  );
}
