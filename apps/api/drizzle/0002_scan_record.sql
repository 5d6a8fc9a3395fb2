DROP INDEX "scans_user_id_id_index";--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "seen" jsonb;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "corners" jsonb;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "page_id" text;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "corrections" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "card_chosen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "scans_user_id_created_at_id_index" ON "scans" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scans_user_id_corrected_at_index" ON "scans" USING btree ("user_id","corrected_at") WHERE "scans"."corrected_at" is not null;--> statement-breakpoint
CREATE INDEX "scans_photo_key_index" ON "scans" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "scans_page_id_index" ON "scans" USING btree ("page_id") WHERE "scans"."page_id" is not null;--> statement-breakpoint
CREATE INDEX "scans_deleted_at_index" ON "scans" USING btree ("deleted_at") WHERE "scans"."deleted_at" is not null;