import { useState, type ReactElement } from "react";

import { variantName, type SkinLooks } from "@companion/core/catalog/catalog";
import Icon from "@/components/Icon";
import Row from "@/components/Row";
import Section from "@/components/Section";
import Sheet from "@/components/Sheet";

import PreviewVideo from "./PreviewVideo";

/** Each level, and each variant that has a video. A video loads only when asked for. */
export default function LevelList({
  looks,
}: {
  looks: SkinLooks | null;
}): ReactElement | null {
  const [playing, setPlaying] = useState<{
    title: string;
    video: string;
  } | null>(null);
  if (!looks) return null;
  const rows = [
    ...looks.levels.map((level, index) => ({
      ...level,
      title: `Level ${index + 1}`,
    })),
    ...looks.chromas
      .map((chroma, index) => ({
        ...chroma,
        title: variantName(looks.chromas, index),
      }))
      .filter(({ video }) => video),
  ];
  return (
    <Section title="Levels">
      {rows.map(({ id, title, video }) =>
        video ? (
          <Row
            key={id}
            title={title}
            detail="Play the preview"
            trailing={<Icon name="play" tone="accent-ink" />}
            onPress={() => setPlaying({ title, video })}
          />
        ) : (
          <Row key={id} title={title} detail="No preview video" />
        ),
      )}
      {playing && (
        <Sheet title={playing.title} onClose={() => setPlaying(null)}>
          <PreviewVideo url={playing.video} />
        </Sheet>
      )}
    </Section>
  );
}
