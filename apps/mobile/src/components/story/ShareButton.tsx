import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, View } from "react-native";

import Button from "@/components/Button";

import StoryStage from "./StoryStage";

export default function ShareButton({
  name,
  story,
  startsAtOnce = false,
  disabled = false,
}: {
  /** The file's name, without its extension. */
  name: string;
  story: ReactNode;
  startsAtOnce?: boolean;
  disabled?: boolean;
}): ReactElement {
  // Kept from the moment of the tap, so that a swipe cannot change what is shared.
  const [shared, setShared] = useState(startsAtOnce ? { name, story } : null);
  const isWeb = Platform.OS === "web";
  return (
    <View>
      <Button
        icon={isWeb ? "download" : "share-variant"}
        label={isWeb ? "Download image" : "Share image"}
        disabled={disabled}
        isBusy={shared !== null}
        onPress={() => setShared({ name, story })}
      />
      {shared && (
        <StoryStage name={shared.name} onDone={() => setShared(null)}>
          {shared.story}
        </StoryStage>
      )}
    </View>
  );
}
