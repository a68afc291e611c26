import type { GameCall, Route } from "../http";

export const matchRoutes: Route<GameCall>[] = [];
