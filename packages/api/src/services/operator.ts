import { TRPCError } from "@trpc/server";
import { sql } from "drizzle-orm";

import { PROPOSALS } from "@companion/core/relay/features";

import type { Context } from "../context";
import { isOperatorKey } from "../operator-key";
import { findFeedback } from "../repositories/feedback";
import { countVotes } from "../repositories/votes";
import type { Report } from "../schemas/feedback";

export function checkOperator({ secret, token = "" }: Context): void {
  if (!isOperatorKey(secret, token))
    throw new TRPCError({
      code: "UNAUTHORIZED",
      message: "The report needs the key made from this relay's RELAY_SECRET.",
    });
}

export async function checkHealth({ db }: Context): Promise<void> {
  await db.execute(sql`select 1`);
}

export async function writeReport({ db }: Context): Promise<Report> {
  const totals = await countVotes(db, false);
  return {
    votes: PROPOSALS.map(({ id, title }) => ({
      title,
      votes: totals.get(id) ?? 0,
    })).sort((a, b) => b.votes - a.votes),
    feedback: await findFeedback(db),
  };
}
