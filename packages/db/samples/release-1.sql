-- A relay's database as the first release wrote it. Never edit it.
CREATE TABLE "feedback" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "feedback_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" text NOT NULL,
	"text" text NOT NULL,
	"app_version" text,
	"sent_at" timestamp with time zone NOT NULL
);
CREATE TABLE "votes" (
	"user_id" text NOT NULL,
	"feature_id" text NOT NULL,
	CONSTRAINT "votes_user_id_feature_id_pk" PRIMARY KEY("user_id","feature_id")
);
CREATE TABLE "pairing_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_at" timestamp with time zone
);
CREATE TABLE "pairs" (
	"user_id" text NOT NULL,
	"friend_id" text NOT NULL,
	"paired_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pairs_user_id_friend_id_pk" PRIMARY KEY("user_id","friend_id"),
	CONSTRAINT "pairs_two_people" CHECK ("pairs"."user_id" <> "pairs"."friend_id")
);
CREATE TABLE "shared_stores" (
	"owner_id" text PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"offers" jsonb NOT NULL,
	"streak_count" integer NOT NULL
);
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"is_anonymous" boolean DEFAULT true NOT NULL,
	"is_demo" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "pairs" ADD CONSTRAINT "pairs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "pairs" ADD CONSTRAINT "pairs_friend_id_users_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "shared_stores" ADD CONSTRAINT "shared_stores_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
CREATE UNIQUE INDEX "feedback_once" ON "feedback" USING btree ("user_id",md5("text"));
CREATE INDEX "pairing_codes_owner_id_index" ON "pairing_codes" USING btree ("owner_id");
CREATE INDEX "pairing_codes_expires_at_index" ON "pairing_codes" USING btree ("expires_at");
CREATE INDEX "pairs_friend_id_index" ON "pairs" USING btree ("friend_id");
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint);
INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('7e933e946cdd96fa1820a333b024f9dafed7cec24c5b9b85fdbd2b2d37f64359', 1799218719790);
INSERT INTO users (id, name, email, email_verified, image, is_anonymous, is_demo, created_at, updated_at) VALUES ('nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', 'Demo Main', '2ikiif00eisod0vv0gddarnbs4zincld@anonymous.placeholder.invalid', false, NULL, true, false, '2027-01-06T09:57:02.534+00:00', '2027-01-06T09:57:02.534+00:00');
INSERT INTO users (id, name, email, email_verified, image, is_anonymous, is_demo, created_at, updated_at) VALUES ('QbUPTcO7nZ4x1RQT1ANBdCH8jODBhlUH', 'Demo Friend', 'dylpfibv0hbzbadxm0gdb5mqaynxuzce@anonymous.placeholder.invalid', false, NULL, true, false, '2027-01-06T09:57:02.603+00:00', '2027-01-06T09:57:02.603+00:00');
INSERT INTO sessions (id, user_id, token, expires_at, ip_address, user_agent, created_at, updated_at) VALUES ('r1YHGHNiNUO9SCwgFzSB4UnRxMSpxZfT', 'nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', 'M5B41Xigwd5wMQwv5m5vwaEVCiAZVi07', '2028-02-10T09:57:02.541+00:00', NULL, NULL, '2027-01-06T09:57:02.541+00:00', '2027-01-06T09:57:02.541+00:00');
INSERT INTO sessions (id, user_id, token, expires_at, ip_address, user_agent, created_at, updated_at) VALUES ('G8amDTVdBCdge8xVGFQLinE6gmD3Rw5S', 'QbUPTcO7nZ4x1RQT1ANBdCH8jODBhlUH', '1OfJV9tNnQutgcUADW4LAttEsMjO9wvJ', '2028-02-10T09:57:02.605+00:00', NULL, NULL, '2027-01-06T09:57:02.605+00:00', '2027-01-06T09:57:02.605+00:00');
INSERT INTO pairing_codes (code, owner_id, expires_at, used_at) VALUES ('4Q4PBM8Q', 'QbUPTcO7nZ4x1RQT1ANBdCH8jODBhlUH', '2027-01-07T10:00:00+00:00', '2027-01-06T10:00:00+00:00');
INSERT INTO pairing_codes (code, owner_id, expires_at, used_at) VALUES ('ZWJNAU3B', 'nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', '2027-01-07T10:00:00+00:00', NULL);
INSERT INTO pairs (user_id, friend_id, paired_at) VALUES ('nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', 'QbUPTcO7nZ4x1RQT1ANBdCH8jODBhlUH', '2027-01-06T10:00:00+00:00');
INSERT INTO pairs (user_id, friend_id, paired_at) VALUES ('QbUPTcO7nZ4x1RQT1ANBdCH8jODBhlUH', 'nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', '2027-01-06T10:00:00+00:00');
INSERT INTO shared_stores (owner_id, date, offers, streak_count) VALUES ('nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', '2027-01-06', '[{"costVP":1275,"skinLevelId":"c7d17605-e187-9b12-7171-0c2dfe30c79a"},{"costVP":1275,"skinLevelId":"870537d7-32c3-f1d5-41fe-79f55db9a8d2"},{"costVP":1775,"skinLevelId":"ebdd8654-4d59-1c87-3641-b7304bd99f9b"},{"costVP":1775,"skinLevelId":"1b401c1f-b81e-509b-d0e6-7650d8e3ee75"}]', 9);
INSERT INTO shared_stores (owner_id, date, offers, streak_count) VALUES ('QbUPTcO7nZ4x1RQT1ANBdCH8jODBhlUH', '2027-01-06', '[{"costVP":1775,"skinLevelId":"ebdd8654-4d59-1c87-3641-b7304bd99f9b"},{"costVP":1775,"skinLevelId":"1b401c1f-b81e-509b-d0e6-7650d8e3ee75"}]', 7);
INSERT INTO votes (user_id, feature_id) VALUES ('nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', 'tablet');
INSERT INTO feedback (user_id, text, app_version, sent_at) VALUES ('nGK6v7LkiKKNrr07vavm5iF3eF5s5BTA', 'A tablet layout, please.', '1.0.0', '2027-01-06T10:00:00+00:00');
INSERT INTO rate_limits (key, count, ends_at) VALUES ('wAv8TEklhrjyTIIj1-dpbtrE4NU1LuLPcCV4FhD0kZc', 1, '2027-01-06T11:00:00+00:00');
