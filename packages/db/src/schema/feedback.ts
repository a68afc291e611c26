import { sql } from "drizzle-orm";
import {
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from "drizzle-orm/pg-core";

import { user } from "./identity";

export const votes = pgTable(
  "votes",
  {
    userId: text()
      .notNull()
      .references(() => user.id, { onDelete: "cascade" }),
    featureId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.featureId] })],
);

export const feedback = pgTable(
  "feedback",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: text()
      .notNull()
      .references(() => user.id, { onDelete: "cascade" }),
    text: text().notNull(),
    appVersion: text(),
    sentAt: timestamp({ withTimezone: true }).notNull(),
  },
  // A message that is sent again after a lost reply is kept once.
  (table) => [
    uniqueIndex("feedback_once").on(table.userId, sql`md5(${table.text})`),
  ],
);
