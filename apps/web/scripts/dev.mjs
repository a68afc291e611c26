// Runs `next dev` in this process, so that a signal to it stops the server.
const { RELAY_PORT, RELAY_HOST } = process.env;

process.env.NEXT_TELEMETRY_DISABLED = "1";
process.argv.splice(2, Infinity, "dev", "--port", RELAY_PORT || "3000");
if (RELAY_HOST) process.argv.push("--hostname", RELAY_HOST);

await import("next/dist/bin/next");
