const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const GAME = "pd\\.(?:na|eu|ap|kr)\\.a\\.pvp\\.net";

/**
 * The tokens could change a player's account. The app is read-only because
 * these are the only requests it can send. The POSTs and PUTs here only read.
 */
const ALLOWED = [
  "GET auth\\.riotgames\\.com/authorize",
  "POST auth\\.riotgames\\.com/token",
  "GET auth\\.riotgames\\.com/userinfo",
  "POST entitlements\\.auth\\.riotgames\\.com/api/token/v1",
  "PUT riot-geo\\.pas\\.si\\.riotgames\\.com/pas/v1/product/valorant",
  `POST ${GAME}/store/v3/storefront/${UUID}`,
  `GET ${GAME}/store/v1/wallet/${UUID}`,
  `GET ${GAME}/store/v1/entitlements/${UUID}/${UUID}`,
  `GET ${GAME}/match-history/v1/history/${UUID}`,
  `GET ${GAME}/match-details/v1/matches/${UUID}`,
  `GET ${GAME}/mmr/v1/players/${UUID}`,
  `GET ${GAME}/mmr/v1/players/${UUID}/competitiveupdates`,
  `PUT ${GAME}/name-service/v2/players`,
  `GET ${GAME}/contracts/v1/contracts/${UUID}`,
  "GET shared\\.(?:na|eu|ap|kr)\\.a\\.pvp\\.net/content-service/v3/content",
];

const PATTERN = new RegExp(
  `^(?:${ALLOWED.map((rule) => rule.replace(" ", " https://")).join("|")})(?:\\?[^#\\s]*)?$`,
);

export function isAllowed(method: string, url: string): boolean {
  return PATTERN.test(`${method} ${url}`);
}
