import { sql } from "drizzle-orm";
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from "drizzle-orm/pg-core";

import { user } from "./identity";

export const pairingCodes = pgTable(
  "pairing_codes",
  {
    code: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => user.id, { onDelete: "cascade" }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    usedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.ownerId), index().on(table.expiresAt)],
);

/** A pair is two rows, one each way, so a friend list is one index range. */
export const pairs = pgTable(
  "pairs",
  {
    userId: text()
      .notNull()
      .references(() => user.id, { onDelete: "cascade" }),
    friendId: text()
      .notNull()
      .references(() => user.id, { onDelete: "cascade" }),
    pairedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.friendId] }),
    index().on(table.friendId),
    check("pairs_two_people", sql`${table.userId} <> ${table.friendId}`),
  ],
);

/** Each player's latest store, and no history. */
export const sharedStores = pgTable("shared_stores", {
  ownerId: text()
    .primaryKey()
    .references(() => user.id, { onDelete: "cascade" }),
  date: date().notNull(),
  offers: jsonb().$type<{ skinLevelId: string; costVP: number }[]>().notNull(),
  streakCount: integer().notNull(),
});
