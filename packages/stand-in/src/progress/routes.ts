import type { GameCall, Route } from "../http";

export const progressRoutes: Route<GameCall>[] = [];
