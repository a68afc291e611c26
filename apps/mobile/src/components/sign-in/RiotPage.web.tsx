/** A browser has no web view, and no screen leads here on the web. */
export default function RiotPage(): null {
  return null;
}
