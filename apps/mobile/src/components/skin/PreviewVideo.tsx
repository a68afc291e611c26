import { useEffect, type ReactElement } from "react";

import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";

import Notice from "@/components/Notice";
import { useRuntime } from "@/lib/runtime/use-runtime";

export default function PreviewVideo({ url }: { url: string }): ReactElement {
  const { demo } = useRuntime();
  const player = useVideoPlayer(demo ? demo.media(url) : url, (created) => {
    created.loop = true;
  });
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  // After mounting, since on the web a player has nothing to play until then.
  useEffect(() => player.play(), [player]);

  if (status === "error")
    return (
      <Notice
        icon="video-off-outline"
        text="The video could not be played. Check your network and open it again."
      />
    );
  return (
    <VideoView
      player={player}
      playsInline
      style={{ width: "100%", aspectRatio: 16 / 9 }}
    />
  );
}
