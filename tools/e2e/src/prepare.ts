import { chromiumPath } from "./harness/browser";
import { buildSite } from "./harness/build";

if (chromiumPath) {
  buildSite();
} else {
  console.error("Chromium was not found, so the browser tests were skipped.");
  if (process.env.CI) process.exit(1);
}
