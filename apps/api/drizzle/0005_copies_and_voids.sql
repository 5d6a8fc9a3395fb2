CREATE TABLE "stock_adjustments" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"stock_id" text NOT NULL,
	"change" integer NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
DROP INDEX "deals_user_id_id_index";--> statement-breakpoint
DROP INDEX "deals_show_id_id_index";--> statement-breakpoint
DROP INDEX "lots_user_id_id_index";--> statement-breakpoint
DROP INDEX "shows_user_id_id_index";--> statement-breakpoint
DROP INDEX "stock_items_user_id_position_index";--> statement-breakpoint
ALTER TABLE "binders" ADD COLUMN "import_id" text;--> statement-breakpoint
ALTER TABLE "collection_items" ADD COLUMN "cert" text;--> statement-breakpoint
ALTER TABLE "collection_items" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "collection_items" ADD COLUMN "unlisted_variant" text;--> statement-breakpoint
ALTER TABLE "collection_items" ADD COLUMN "import_id" text;--> statement-breakpoint
ALTER TABLE "deal_items" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "deal_items" ADD COLUMN "unlisted_variant" text;--> statement-breakpoint
ALTER TABLE "deal_items" ADD COLUMN "slab" jsonb;--> statement-breakpoint
ALTER TABLE "deal_items" ADD COLUMN "stock_id" text;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "lot_items" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "lot_items" ADD COLUMN "unlisted_variant" text;--> statement-breakpoint
ALTER TABLE "lot_items" ADD COLUMN "slab" jsonb;--> statement-breakpoint
ALTER TABLE "lots" ADD COLUMN "use_estimates" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shows" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_items" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "stock_items" ADD COLUMN "unlisted_variant" text;--> statement-breakpoint
ALTER TABLE "stock_items" ADD COLUMN "slab" jsonb;--> statement-breakpoint
ALTER TABLE "stock_adjustments" ADD CONSTRAINT "stock_adjustments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_adjustments" ADD CONSTRAINT "stock_adjustments_stock_id_stock_items_id_fk" FOREIGN KEY ("stock_id") REFERENCES "public"."stock_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stock_adjustments_user_id_id_index" ON "stock_adjustments" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "stock_adjustments_stock_id_index" ON "stock_adjustments" USING btree ("stock_id");--> statement-breakpoint
CREATE INDEX "collection_items_user_id_cert_index" ON "collection_items" USING btree ("user_id","cert") WHERE cert IS NOT NULL;--> statement-breakpoint
CREATE INDEX "deals_user_id_created_at_id_index" ON "deals" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "deals_show_id_created_at_id_index" ON "deals" USING btree ("show_id","created_at","id");--> statement-breakpoint
CREATE INDEX "lots_user_id_created_at_id_index" ON "lots" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "shows_user_id_created_at_id_index" ON "shows" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stock_items_user_id_position_index" ON "stock_items" USING btree ("user_id","position") WHERE quantity > 0;--> statement-breakpoint
-- Earlier sales did not record their stock row. Each gets an empty one to return to if it is voided.
UPDATE deal_items SET stock_id = gen_random_uuid() WHERE direction = 'out';--> statement-breakpoint
INSERT INTO stock_items (id, user_id, currency, per_dollar, card_id, condition, quantity, unit_cost)
SELECT stock_id, user_id, currency, per_dollar, card_id, condition, 0, cost
FROM deal_items JOIN deals ON deals.id = deal_id WHERE direction = 'out' ORDER BY deals.id, line;--> statement-breakpoint
-- Stored values know nothing of condition estimates.
UPDATE collection_items SET valued_at = NULL WHERE estimated;--> statement-breakpoint
DELETE FROM shared_values WHERE name = 'revaluation-revision';
