// The entry point of the built relay. The build copies it into dist/.
import path from "node:path";

const { env } = process;

env.PORT = env.RELAY_PORT || env.PORT || "3000";
env.HOSTNAME = env.RELAY_HOST || "0.0.0.0";
// Next moves into its own folder, which the next build replaces.
env.RELAY_DATA_DIR = path.resolve(env.RELAY_DATA_DIR || ".data/relay");

await import(new URL("apps/web/server.js", import.meta.url).href);
