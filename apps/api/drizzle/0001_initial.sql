CREATE TABLE "identities" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp (3) with time zone,
	"refresh_token_expires_at" timestamp (3) with time zone,
	"scope" text,
	"password" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"image" text,
	"role" text DEFAULT 'user' NOT NULL,
	"tier" text DEFAULT 'free' NOT NULL,
	"demo_tier" text,
	"free_grades_used" integer DEFAULT 0 NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"default_buy_pct" double precision DEFAULT 60 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" text PRIMARY KEY NOT NULL,
	"agent_email" text NOT NULL,
	"action" text NOT NULL,
	"target_id" text NOT NULL,
	"target_label" text NOT NULL,
	"detail" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_aliases" (
	"former_id" text PRIMARY KEY NOT NULL,
	"card_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" text PRIMARY KEY NOT NULL,
	"printing_id" text NOT NULL,
	"variant" text NOT NULL,
	"provisional" boolean DEFAULT false NOT NULL,
	CONSTRAINT "cards_printingId_variant_unique" UNIQUE("printing_id","variant")
);
--> statement-breakpoint
CREATE TABLE "picture_links" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "picture_links_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"printing_id" text NOT NULL,
	"face" smallint NOT NULL,
	"url" text NOT NULL,
	"host" text NOT NULL,
	"missing_on" date,
	CONSTRAINT "picture_links_printingId_face_unique" UNIQUE("printing_id","face")
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pictures_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"printing_id" text NOT NULL,
	"face" smallint DEFAULT 0 NOT NULL,
	"key" text NOT NULL,
	"source" text,
	CONSTRAINT "pictures_printingId_face_unique" UNIQUE("printing_id","face")
);
--> statement-breakpoint
CREATE TABLE "printings" (
	"id" text PRIMARY KEY NOT NULL,
	"game" text NOT NULL,
	"set_key" text NOT NULL,
	"set_code" text DEFAULT '' NOT NULL,
	"set_name" text DEFAULT '' NOT NULL,
	"number" text DEFAULT '' NOT NULL,
	"number_key" text DEFAULT '' NOT NULL,
	"name" text NOT NULL,
	"art_note" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"release_date" date,
	"tcgplayer_id" integer,
	"sample" boolean DEFAULT false NOT NULL,
	"ordinal" integer GENERATED ALWAYS AS IDENTITY (sequence name "printings_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"search_text" text GENERATED ALWAYS AS (search_words(replace(name, chr(10), ' ') || chr(10) || replace(set_name, chr(10), ' ') || chr(10) || replace(set_code, chr(10), ' ') || chr(10) || replace(number, chr(10), ' ') || chr(10) || replace(art_note, chr(10), ' '))) STORED NOT NULL,
	"catalog_set" text,
	"group_id" integer,
	"product_key" text,
	"product_modified_at" text,
	CONSTRAINT "printings_tcgplayerId_unique" UNIQUE("tcgplayer_id")
);
--> statement-breakpoint
CREATE TABLE "product_groups" (
	"id" integer PRIMARY KEY NOT NULL,
	"game" text NOT NULL,
	"code" text DEFAULT '' NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"guessed_name" text DEFAULT '' NOT NULL,
	"release_date" date,
	"modified_at" text
);
--> statement-breakpoint
CREATE TABLE "unlinked_games" (
	"game" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "binders" (
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "binders_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "collection_items" (
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "collection_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"card_id" text NOT NULL,
	"kind" text NOT NULL,
	"condition" text,
	"grade_company" text,
	"grade_value" double precision,
	"quantity" integer NOT NULL,
	"purchase_price" jsonb,
	"binder_id" text,
	"added_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"game" text,
	"value" bigint,
	"estimated" boolean,
	"valued_at" text,
	CONSTRAINT "collection_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "portfolio_snapshots" (
	"user_id" text NOT NULL,
	"date" date NOT NULL,
	"total_value" bigint NOT NULL,
	CONSTRAINT "portfolio_snapshots_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "wishlist_items" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"card_id" text NOT NULL,
	"target_price" jsonb
);
--> statement-breakpoint
CREATE TABLE "grades" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"card_id" text,
	"front_key" text NOT NULL,
	"back_key" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"free" boolean NOT NULL,
	"measured" jsonb,
	"failure" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" text NOT NULL,
	"blocked_id" text NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" text PRIMARY KEY NOT NULL,
	"author_id" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"post_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" text PRIMARY KEY NOT NULL,
	"author_id" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"card_id" text,
	"photo_key" text
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" text PRIMARY KEY NOT NULL,
	"reporter_id" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"author_id" text NOT NULL,
	"excerpt" text NOT NULL,
	"reason" text NOT NULL,
	"last_action" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"user_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"call" text NOT NULL,
	"reply" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_values" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"date" date NOT NULL,
	"currency" text NOT NULL,
	"per_dollar" double precision NOT NULL,
	CONSTRAINT "exchange_rates_date_currency_pk" PRIMARY KEY("date","currency")
);
--> statement-breakpoint
CREATE TABLE "graded_sales" (
	"id" text PRIMARY KEY NOT NULL,
	"printing_id" text NOT NULL,
	"variant" text,
	"company" text NOT NULL,
	"grade" double precision NOT NULL,
	"sold_price" bigint NOT NULL,
	"sold_at" date NOT NULL,
	"fingerprint" text,
	CONSTRAINT "graded_sales_printingId_fingerprint_unique" UNIQUE("printing_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "price_months" (
	"card_id" text NOT NULL,
	"condition" text NOT NULL,
	"month" date NOT NULL,
	"market" integer[] NOT NULL,
	"low" integer[] NOT NULL,
	CONSTRAINT "price_months_card_id_condition_month_pk" PRIMARY KEY("card_id","condition","month")
);
--> statement-breakpoint
CREATE TABLE "prices" (
	"card_id" text NOT NULL,
	"condition" text NOT NULL,
	"market" integer,
	"low" integer,
	"date" date,
	"imported_on" date NOT NULL,
	"source" text DEFAULT 'own' NOT NULL,
	"market_month_ago" integer,
	CONSTRAINT "prices_card_id_condition_pk" PRIMARY KEY("card_id","condition")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"card_id" text,
	"first_card_id" text,
	"photo_key" text NOT NULL,
	"confidence" double precision NOT NULL,
	"candidates" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_runs" (
	"id" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"outcome" text DEFAULT 'running' NOT NULL,
	"prices" integer DEFAULT 0 NOT NULL,
	"new_printings" integer DEFAULT 0 NOT NULL,
	"error" text DEFAULT '' NOT NULL,
	"summary" text DEFAULT '' NOT NULL,
	"problems" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "synced_files" (
	"name" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"id" text PRIMARY KEY NOT NULL,
	"ticket_id" text NOT NULL,
	"revision" integer NOT NULL,
	"client_id" text,
	"from" text NOT NULL,
	"agent_id" text,
	"internal" boolean DEFAULT false NOT NULL,
	"text" text NOT NULL,
	"attachment_keys" text[] NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ticket_messages_ticketId_revision_unique" UNIQUE("ticket_id","revision")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "tickets_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" text NOT NULL,
	"client_id" text,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"screenshot_key" text,
	"status" text NOT NULL,
	"closed_by" text,
	"assignee_id" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_from" text NOT NULL,
	"last_text" text NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"waiting_since" timestamp (3) with time zone NOT NULL,
	"first_reply_at" timestamp (3) with time zone,
	"replies" integer DEFAULT 0 NOT NULL,
	"replies_read" integer DEFAULT 0 NOT NULL,
	"inbox_rank" bigint NOT NULL,
	"report" jsonb,
	"scan_id" text,
	"card_id" text,
	"corrected_card_id" text,
	"words" "tsvector" NOT NULL,
	CONSTRAINT "tickets_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "deal_items" (
	"deal_id" text NOT NULL,
	"line" integer NOT NULL,
	"card_id" text NOT NULL,
	"condition" text NOT NULL,
	"direction" text NOT NULL,
	"price" bigint NOT NULL,
	"cost" bigint,
	CONSTRAINT "deal_items_deal_id_line_pk" PRIMARY KEY("deal_id","line")
);
--> statement-breakpoint
CREATE TABLE "deals" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"currency" text NOT NULL,
	"per_dollar" double precision NOT NULL,
	"type" text NOT NULL,
	"lot_id" text,
	"show_id" text,
	"cash_in" bigint NOT NULL,
	"cash_out" bigint NOT NULL,
	"revenue" bigint NOT NULL,
	"cost_of_goods" bigint NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "deals_lotId_unique" UNIQUE("lot_id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" text PRIMARY KEY NOT NULL,
	"show_id" text NOT NULL,
	"category" text NOT NULL,
	"amount" bigint NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lot_items" (
	"id" text NOT NULL,
	"lot_id" text NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "lot_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"card_id" text NOT NULL,
	"condition" text NOT NULL,
	"offer_override" bigint,
	"market_value" bigint,
	"estimated" boolean DEFAULT false NOT NULL,
	CONSTRAINT "lot_items_lot_id_id_pk" PRIMARY KEY("lot_id","id")
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"currency" text NOT NULL,
	"per_dollar" double precision NOT NULL,
	"customer_label" text NOT NULL,
	"buy_pct" double precision NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shows" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"currency" text NOT NULL,
	"per_dollar" double precision NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "stock_items" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"currency" text NOT NULL,
	"per_dollar" double precision NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "stock_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"card_id" text NOT NULL,
	"condition" text NOT NULL,
	"quantity" integer NOT NULL,
	"unit_cost" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_aliases" ADD CONSTRAINT "card_aliases_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_printing_id_printings_id_fk" FOREIGN KEY ("printing_id") REFERENCES "public"."printings"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "picture_links" ADD CONSTRAINT "picture_links_printing_id_printings_id_fk" FOREIGN KEY ("printing_id") REFERENCES "public"."printings"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_printing_id_printings_id_fk" FOREIGN KEY ("printing_id") REFERENCES "public"."printings"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "binders" ADD CONSTRAINT "binders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_items" ADD CONSTRAINT "collection_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_items" ADD CONSTRAINT "collection_items_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_items" ADD CONSTRAINT "collection_items_binder_fk" FOREIGN KEY ("user_id","binder_id") REFERENCES "public"."binders"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_snapshots" ADD CONSTRAINT "portfolio_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_items" ADD CONSTRAINT "wishlist_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_items" ADD CONSTRAINT "wishlist_items_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grades" ADD CONSTRAINT "grades_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grades" ADD CONSTRAINT "grades_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "graded_sales" ADD CONSTRAINT "graded_sales_printing_id_printings_id_fk" FOREIGN KEY ("printing_id") REFERENCES "public"."printings"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "price_months" ADD CONSTRAINT "price_months_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prices" ADD CONSTRAINT "prices_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_first_card_id_cards_id_fk" FOREIGN KEY ("first_card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_corrected_card_id_cards_id_fk" FOREIGN KEY ("corrected_card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_items" ADD CONSTRAINT "deal_items_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_items" ADD CONSTRAINT "deal_items_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lot_items" ADD CONSTRAINT "lot_items_lot_id_lots_id_fk" FOREIGN KEY ("lot_id") REFERENCES "public"."lots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lot_items" ADD CONSTRAINT "lot_items_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shows" ADD CONSTRAINT "shows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_items" ADD CONSTRAINT "stock_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_items" ADD CONSTRAINT "stock_items_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_provider_id_account_id_index" ON "identities" USING btree ("provider_id","account_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "audit_entries_target_id_index" ON "audit_entries" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "printings_game_set_key_number_key_index" ON "printings" USING btree ("game","set_key","number_key");--> statement-breakpoint
CREATE INDEX "printings_ordinal_index" ON "printings" USING btree ("ordinal");--> statement-breakpoint
CREATE INDEX "printings_by_name" ON "printings" USING btree ((replace(split_part(search_text, chr(10), 1), ' ', '') COLLATE "C"),"release_date" DESC NULLS LAST,"game");--> statement-breakpoint
CREATE INDEX "printings_by_word" ON "printings" USING gin (search_terms(search_text, game)) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "collection_items_user_id_position_index" ON "collection_items" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "collection_items_binder_id_position_index" ON "collection_items" USING btree ("binder_id","position");--> statement-breakpoint
CREATE INDEX "collection_items_card_id_index" ON "collection_items" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "wishlist_items_user_id_id_index" ON "wishlist_items" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "wishlist_items_card_id_user_id_index" ON "wishlist_items" USING btree ("card_id","user_id");--> statement-breakpoint
CREATE INDEX "grades_user_id_id_index" ON "grades" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_id_index" ON "comments" USING btree ("post_id","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_card_id_index" ON "posts" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "reports_id_index" ON "reports" USING btree ("id") WHERE last_action IS NULL;--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "media_user_id_index" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "graded_sales_printing_id_company_grade_sold_at_index" ON "graded_sales" USING btree ("printing_id","company","grade","sold_at");--> statement-breakpoint
CREATE INDEX "prices_movers" ON "prices" USING btree ((market::float8 / market_month_ago)) WHERE condition = 'NM' AND market >= 100 AND market_month_ago >= 100 AND abs(market - market_month_ago) >= 100;--> statement-breakpoint
CREATE INDEX "scans_user_id_id_index" ON "scans" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "ticket_messages_agent_id_index" ON "ticket_messages" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "tickets_user_id_last_at_index" ON "tickets" USING btree ("user_id","last_at");--> statement-breakpoint
CREATE INDEX "tickets_inbox_rank_number_index" ON "tickets" USING btree ("inbox_rank","number");--> statement-breakpoint
CREATE INDEX "tickets_status_inbox_rank_number_index" ON "tickets" USING btree ("status","inbox_rank","number");--> statement-breakpoint
CREATE INDEX "tickets_assignee_id_status_index" ON "tickets" USING btree ("assignee_id","status");--> statement-breakpoint
CREATE INDEX "tickets_created_at_index" ON "tickets" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "tickets_scan_id_index" ON "tickets" USING btree ("scan_id");--> statement-breakpoint
CREATE INDEX "tickets_card_id_index" ON "tickets" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "tickets_corrected_card_id_index" ON "tickets" USING btree ("corrected_card_id");--> statement-breakpoint
CREATE INDEX "tickets_words_index" ON "tickets" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "deal_items_card_id_index" ON "deal_items" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "deals_user_id_id_index" ON "deals" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "deals_show_id_id_index" ON "deals" USING btree ("show_id","id");--> statement-breakpoint
CREATE INDEX "expenses_show_id_index" ON "expenses" USING btree ("show_id");--> statement-breakpoint
CREATE INDEX "lot_items_card_id_index" ON "lot_items" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "lots_user_id_id_index" ON "lots" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "shows_user_id_id_index" ON "shows" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "stock_items_user_id_position_index" ON "stock_items" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "stock_items_card_id_user_id_index" ON "stock_items" USING btree ("card_id","user_id");