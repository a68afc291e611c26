import { weaponName } from "@companion/core/match/labels";
import type { RoundEvent } from "@companion/core/match/rounds";

import type { MatchView } from "./match-view";
import { dotted } from "./words";

const NOTES = {
  "first-kill": "First kill",
  trade: "Trade",
  "team-kill": "Team kill",
  self: null,
};

/** An event as a sentence, and the line beneath it. */
export function eventWords(
  { match, names, nameOf }: MatchView,
  event: RoundEvent,
): { title: string; detail: string } {
  const at = (seat: number): string => nameOf(match.players[seat]);
  const within = (seat: number): string =>
    at(seat) === "You" ? "you" : at(seat);
  if (event.type === "plant")
    return {
      title: `${at(event.by)} planted the spike`,
      detail: event.site && `Site ${event.site}`,
    };
  if (event.type === "defuse")
    return { title: `${at(event.by)} defused the spike`, detail: "" };
  return {
    title:
      event.note === "self"
        ? `${at(event.victim)} died`
        : `${at(event.killer)} killed ${within(event.victim)}`,
    detail: dotted(
      weaponName(names, event.weapon),
      event.note && NOTES[event.note],
      event.assistants.length > 0 &&
        `with ${event.assistants.map(within).join(", ")}`,
    ),
  };
}
