import { use, useLayoutEffect, useState, type ReactElement } from "react";

import Picture from "@/components/Picture";
import { CanvasContext } from "@/lib/story/canvas";

/** Fills its box, and holds the capture back until it is drawn or has failed. */
export default function StoryPicture({
  url,
}: {
  url: string | null | undefined;
}): ReactElement {
  const { hold } = use(CanvasContext);
  const [settledUrl, setSettledUrl] = useState<typeof url>();
  const isLoading = Boolean(url) && url !== settledUrl;
  useLayoutEffect(() => (isLoading ? hold?.() : undefined), [isLoading, hold]);
  return <Picture url={url} onSettled={() => setSettledUrl(url)} />;
}
