// Makes dist/, a folder that runs anywhere with `node start.mjs`.
import { execSync } from "node:child_process";
import { cpSync, renameSync, rmSync } from "node:fs";

process.env.NEXT_TELEMETRY_DISABLED = "1";
execSync("next build", { stdio: "inherit" });

rmSync("dist", { recursive: true, force: true });
renameSync(".next/standalone", "dist");
cpSync(".next/static", "dist/apps/web/.next/static", { recursive: true });
cpSync("scripts/start.mjs", "dist/start.mjs");
