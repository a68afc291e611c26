import { getIPFromHeader } from "@better-auth/core/utils/ip";

const FORWARDED_FOR = "x-forwarded-for";

/**
 * The client's address, or its /64 for IPv6. The host appends the socket's
 * address to the header, which is read from the right past trusted proxies,
 * so nothing that a client writes there is believed.
 */
export function clientAddress(
  headers: Headers,
  trustedProxies: string[],
): string {
  const hops = headers.get(FORWARDED_FOR)?.split(",") ?? [];
  const read = (chain: string, proxies: string[]): string | null =>
    getIPFromHeader(chain, { trustedProxies: proxies });
  // With no outside address, the client is on the private network itself.
  return (
    read(hops.join(), trustedProxies) ?? read(hops[0] ?? "", []) ?? "unknown"
  );
}
