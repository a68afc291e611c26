import type { ReactElement } from "react";

import StoryBox from "./StoryBox";

/** Two tiles abreast, in rows that share the height that is left. */
export default function StoryGrid({
  children,
}: {
  children: ReactElement[];
}): ReactElement {
  const rows = Array.from(
    { length: Math.ceil(children.length / 2) },
    (_, row) => children.slice(row * 2, row * 2 + 2),
  );
  return (
    <>
      {rows.map((tiles, row) => (
        <StoryBox key={row} flex={1} flexDirection="row" gap={8}>
          {tiles}
        </StoryBox>
      ))}
    </>
  );
}
