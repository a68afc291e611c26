import CookieManager from "@preeternal/react-native-cookie-manager";

const ATTEMPTS = 5;
const PAUSE = 300;

/** So that the next sign-in starts on a blank form, and no cookie outlives its copy. */
export async function clearWebViewCookies(): Promise<void> {
  await CookieManager.clearAllStores();
}

/** iOS can hand a web view's cookies over late, so this waits for `isComplete`. */
export async function readWebViewCookies(
  url: string,
  isComplete: (cookies: Record<string, string>) => boolean,
): Promise<Record<string, string>> {
  for (let attempt = 1; ; attempt++) {
    const jar = await CookieManager.get(url, { iosCookieStore: "webKit" });
    const cookies = Object.fromEntries(
      Object.values(jar).map(({ name, value }) => [name, value]),
    );
    if (isComplete(cookies) || attempt === ATTEMPTS) return cookies;
    await new Promise((resolve) => setTimeout(resolve, PAUSE));
  }
}
