import { readFile } from "node:fs/promises";
import path from "node:path";

import { Failure } from "@companion/core/failure";

import { inspectMatch } from "./match";
import { inspectStore } from "./store";

const INSPECTORS = new Map<string, (text: string) => unknown>([
  ["store", inspectStore],
  ["match", inspectMatch],
]);

async function inspect([kind = "", file, ...rest]: string[]): Promise<unknown> {
  const inspector = INSPECTORS.get(kind);
  if (!inspector || !file || rest.length > 0)
    throw new Failure("invalid", {
      message: "Usage: npm run -s inspect -- store|match FILE",
    });
  const bytes = await readFile(
    path.resolve(process.env.INIT_CWD ?? "", file),
  ).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Failure("invalid", { message: `Cannot open ${file} (${code}).` });
  });
  return inspector(new TextDecoder().decode(bytes));
}

try {
  console.log(JSON.stringify(await inspect(process.argv.slice(2)), null, 2));
} catch (error) {
  if (!(error instanceof Failure)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
