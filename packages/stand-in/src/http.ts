import type { Player } from "./players";
import type { StandIn } from "./stand-in";

export interface Request {
  method: string;
  url: URL;
  /** With names in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface Answer {
  status: number;
  /** With names in lower case. */
  headers?: Record<string, string>;
  body: string;
}

export interface Call extends Request {
  standIn: StandIn;
  /** The groups of the route's pattern. */
  params: string[];
}

/** A call to a game host, whose tokens have been checked. */
export interface GameCall extends Call {
  player: Player;
}

/** The pattern is matched against the method and path, as in "GET /version". */
export type Route<C extends Call = Call> = [
  pattern: RegExp,
  answer: (call: C) => Answer | Promise<Answer>,
];

export function json(value: unknown, status = 200): Answer {
  return { status, body: JSON.stringify(value) };
}

export function riotError(status: number, errorCode: string): Answer {
  return json({ httpStatus: status, errorCode, message: errorCode }, status);
}

export function redirect(location: string, cookies?: string): Answer {
  return {
    status: 303,
    headers: { location, ...(cookies && { "set-cookie": cookies }) },
    body: "",
  };
}

export async function dispatch<C extends Call>(
  routes: Route<C>[],
  call: Omit<C, "params">,
): Promise<Answer> {
  for (const [pattern, answer] of routes) {
    const match = pattern.exec(`${call.method} ${call.url.pathname}`);
    if (match) return answer({ ...call, params: match.slice(1) } as C);
  }
  return riotError(404, "RESOURCE_NOT_FOUND");
}
