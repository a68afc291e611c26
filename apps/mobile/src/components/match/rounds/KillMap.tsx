import type { ReactElement } from "react";
import { View } from "react-native";

import Svg, { Circle, G, Line, Path } from "react-native-svg";

import { plural } from "@companion/core/format";
import { mapOf } from "@companion/core/match/labels";
import type { Position, Round } from "@companion/core/match/match";
import {
  frameAround,
  hasScale,
  inFrame,
  onMinimap,
} from "@companion/core/match/minimap";
import { colors } from "@companion/ui/colors";
import Card from "@/components/Card";
import Picture from "@/components/Picture";
import Section from "@/components/Section";
import { useMatchView } from "@/lib/match/match-view";

import Footnote from "../Footnote";
import DeathMark from "./DeathMark";

const SIZE = 340;

export default function KillMap({ round }: { round: Round }): ReactElement {
  const { match, viewer, names } = useMatchView();
  const map = mapOf(names, match.mapId);
  if (!hasScale(map))
    return <Footnote>The catalog has no minimap for this map.</Footnote>;

  const frame = frameAround(
    [
      round.plant?.position ?? null,
      ...round.kills.flatMap((kill) => [
        kill.killerPosition,
        kill.victimPosition,
      ]),
    ].flatMap((position) => onMinimap(map, position) ?? []),
  );
  const corner = inFrame(frame, { across: 0, down: 0 });
  const place = (position: Position | null): Position | null => {
    const point = onMinimap(map, position);
    if (!point) return null;
    const { across, down } = inFrame(frame, point);
    return { x: across * SIZE, y: down * SIZE };
  };
  const spike = place(round.plant?.position ?? null);
  const deaths = round.kills.flatMap((kill, index) => {
    const at = place(kill.victimPosition);
    const isTeammate = match.players[kill.victim]?.team === viewer.team;
    return at
      ? { at, from: place(kill.killerPosition), isTeammate, number: index + 1 }
      : [];
  });
  if (deaths.length === 0 && !spike)
    return <Footnote>This round has nothing to show on the minimap.</Footnote>;

  return (
    <Section title="On the map">
      <Card
        accessible
        role="img"
        aria-label={`Minimap of ${map.name} with ${plural(deaths.length, "death")}`}
        className="overflow-hidden"
        style={{ aspectRatio: 1 }}
      >
        <View
          className="absolute opacity-70"
          style={{
            left: `${100 * corner.across}%`,
            top: `${100 * corner.down}%`,
            width: `${100 / frame.size}%`,
            height: `${100 / frame.size}%`,
          }}
        >
          <Picture url={map.minimap} placeholder="map-outline" />
        </View>
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
            {deaths.map(({ at, from, isTeammate, number }) => {
              const color = isTeammate ? colors.loss : colors.win;
              return (
                from && (
                  <G key={number}>
                    <Line
                      x1={from.x}
                      y1={from.y}
                      x2={at.x}
                      y2={at.y}
                      stroke={color}
                      strokeWidth={1.5}
                    />
                    <Circle cx={from.x} cy={from.y} r={3} fill={color} />
                  </G>
                )
              );
            })}
            {spike && (
              <Path
                d={`M${spike.x} ${spike.y - 9}l9 16h-18z`}
                fill={colors.warning}
                stroke={colors.background}
              />
            )}
            {deaths.map(({ at, isTeammate, number }) => (
              <DeathMark
                key={number}
                {...at}
                number={number}
                isTeammate={isTeammate}
              />
            ))}
          </Svg>
        </View>
      </Card>
      <Footnote>
        A circle is an opponent’s death and a square a teammate’s. A line leads
        back to the killer, and the triangle is the spike.
      </Footnote>
    </Section>
  );
}
