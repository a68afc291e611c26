// The tables and column names that better-auth expects.
import { boolean, index, pgTable, text, timestamp } from "drizzle-orm/pg-core";

const WITH_ZONE = { withTimezone: true } as const;

const stamps = {
  createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  updatedAt: timestamp(WITH_ZONE).notNull().defaultNow(),
};

export const user = pgTable("users", {
  id: text().primaryKey(),
  /** The display name. */
  name: text().notNull(),
  /** A random placeholder: nobody gives an address. */
  email: text().notNull(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  isAnonymous: boolean().notNull().default(true),
  /** Made by the app's demo, and kept apart from real players. */
  isDemo: boolean().notNull().default(false),
  ...stamps,
});

export const session = pgTable(
  "sessions",
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => user.id, { onDelete: "cascade" }),
    token: text().notNull().unique(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
    /** Always null, as is the user agent. */
    ipAddress: text(),
    userAgent: text(),
    ...stamps,
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
