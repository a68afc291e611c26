/** Where each procedure of the relay's router is served. */
export const RELAY_ROUTES = {
  createIdentity: { method: "POST", path: "/identity" },
  setName: { method: "PUT", path: "/me/name" },
  deleteMe: { method: "DELETE", path: "/me" },
  createCode: { method: "POST", path: "/pairs/code" },
  joinPair: { method: "POST", path: "/pairs/join" },
  removePair: { method: "DELETE", path: "/pairs/{friendId}" },
  shareStore: { method: "PUT", path: "/shared-store" },
  withdrawStore: { method: "DELETE", path: "/shared-store" },
  listFriends: { method: "GET", path: "/friends/stores" },
  listFeatures: { method: "GET", path: "/features" },
  vote: { method: "PUT", path: "/votes" },
  sendFeedback: { method: "POST", path: "/feedback" },
} as const;

export type RouteName = keyof typeof RELAY_ROUTES;
