ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reason" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "photo_key" text;--> statement-breakpoint
UPDATE "reports" SET "photo_key" = "posts"."photo_key" FROM "posts" WHERE "posts"."id" = "reports"."target_id";
