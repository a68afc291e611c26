import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "@companion/ui/colors";
import Card from "@/components/Card";
import Text from "@/components/Text";
import { useIsCramped } from "@/lib/access/use-is-cramped";

/** The first cell of a row names it. A screen reader hears each row as one line. */
export default function FigureTable({
  head,
  rows,
  shares = [],
}: {
  head: string[];
  rows: { cells: string[]; tone?: Tone }[];
  /** Each column's share of the width; 1 where none is given. */
  shares?: number[];
}): ReactElement {
  // Five columns cannot hold very large text, so each row becomes a sentence.
  const isProse = useIsCramped() && head.length > 3;
  const sentence = (cells: string[]): string =>
    cells.map((cell, column) => `${head[column]} ${cell}`.trim()).join(", ");
  if (isProse)
    return (
      <Card className="gap-3 p-3">
        {rows.map(({ cells }, index) => (
          <Text key={index} size="small">
            {sentence(cells)}
          </Text>
        ))}
      </Card>
    );
  const place = (column: number): object => ({
    flex: shares[column] ?? 1,
    textAlign: column === 0 ? "left" : "right",
  });
  return (
    <Card>
      <View aria-hidden className="flex-row gap-1 px-3 py-2">
        {head.map((label, column) => (
          <Text key={column} size="caption" tone="muted" style={place(column)}>
            {label}
          </Text>
        ))}
      </View>
      {rows.map(({ cells, tone }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={sentence(cells)}
          className="border-border flex-row items-center gap-1 border-t px-3 py-2.5"
        >
          {cells.map((cell, column) => (
            <Text
              key={column}
              size="small"
              tone={column === 0 ? tone : undefined}
              style={place(column)}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}
