CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"address_hash" text NOT NULL,
	"network_hash" text NOT NULL,
	"short_code_hash" text NOT NULL,
	"long_code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspended_addresses" (
	"address_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "verifications" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "verifications" CASCADE;--> statement-breakpoint
ALTER TABLE "sessions" DROP CONSTRAINT "sessions_token_unique";--> statement-breakpoint
DROP INDEX "media_user_id_index";--> statement-breakpoint
ALTER TABLE "sessions" RENAME COLUMN "token" TO "token_hash";--> statement-breakpoint
-- Rewrites the table, so that no token stays behind in its file.
ALTER TABLE "sessions" ALTER COLUMN "token_hash" TYPE text USING encode(sha256(convert_to("token_hash", 'UTF8')), 'hex');--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "photo_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "kind" text DEFAULT 'upload' NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "expires_at" timestamp (3) with time zone;--> statement-breakpoint
-- The time of photos that are already there counts from this upgrade.
UPDATE "media" SET "kind" = 'scan', "expires_at" = now() + interval '30 days' WHERE "key" IN (SELECT "photo_key" FROM "scans");--> statement-breakpoint
UPDATE "media" SET "expires_at" = now() + interval '100 days' WHERE "kind" = 'upload';--> statement-breakpoint
CREATE INDEX "sign_in_codes_address_hash_index" ON "sign_in_codes" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "media_user_id_kind_expires_at_index" ON "media" USING btree ("user_id","kind","expires_at");--> statement-breakpoint
CREATE INDEX "media_expires_at_index" ON "media" USING btree ("expires_at");--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "access_token";--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "refresh_token";--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "id_token";--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "access_token_expires_at";--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "refresh_token_expires_at";--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "scope";--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "password";--> statement-breakpoint
ALTER TABLE "identities" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "ip_address";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "user_agent";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "updated_at";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "email_verified";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "image";--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash");