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
CREATE INDEX "scans_deleted_at_index" ON "scans" USING btree ("deleted_at") WHERE "scans"."deleted_at" is not null;--> statement-breakpoint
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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash");--> statement-breakpoint
-- Text as search compares it, for the catalog and for what people type alike: lower-case words
-- without accents or punctuation, letters parted from digits, no leading zeros, each Chinese or
-- Japanese character a word of its own, and a set total as "/167". Line breaks part fields and stay.
-- It names every character itself, so the database's locale makes no difference.
CREATE OR REPLACE FUNCTION search_words(words text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
  IF octet_length(words) > length(words) THEN
    words := normalize(translate(words, '™®´', ''), NFKD);
    words := regexp_replace(words, '[\u0300-\u036f\u3099\u309a\u30fc\u2018\u2019]', '', 'g');
    -- Feeds spell out the symbols in names, and write Live☆Twin with a space. A number keeps its star.
    words := regexp_replace(words, '(?<=[A-Za-z]{2})[★☆](?=[A-Za-z])', ' ', 'g');
    words := regexp_replace(words, '(?<![0-9★☆]|[0-9][A-Za-z])[★☆]', ' star ', 'g');
    words := replace(replace(replace(words, '◇', ' prism star '), '♢', ' prism star '), 'δ', ' delta ');
    words := replace(replace(replace(replace(words, 'α', ' alpha '), 'β', ' beta '), 'γ', ' gamma '), 'Ω', ' omega ');
    words := translate(words,
      'ØøŁł★☆АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯァアィイゥウェエォオカキクケコサシスセソタチッツテトナニヌネノハヒフヘホマミムメモャヤュユョヨラリルレロヮワヰヱヲンヵヶ',
      'ooll**абвгдежзийклмнопрстуфхцчшщъыьэюяぁあぃいぅうぇえぉおかきくけこさしすせそたちっつてとなにぬねのはひふへほまみむめもゃやゅゆょよらりるれろゎわゐゑをんゕゖ');
    words := replace(replace(replace(words, 'Æ', 'ae'), 'æ', 'ae'), 'ß', 'ss');
    words := replace(replace(words, '♀', ' f '), '♂', ' m ');
  END IF;
  words := replace(replace(lower(words COLLATE "C"), '''', ''), '&', ' and ');
  IF strpos(words, '/') > 0 THEN
    words := regexp_replace(words, '(?<![0-9][a-z*]?)/|/(?![a-z]{0,3}[0-9])', ' ', 'g');
    words := regexp_replace(words, '/[a-z]*0*(?=[0-9])', '/', 'g');
  END IF;
  RETURN array_to_string(ARRAY(SELECT word[1] FROM regexp_matches(words,
    '/[0-9]+|[1-9][0-9]*|0(?![0-9])|[a-z\u00f8-\u1fff]+|[\n%_*\u3041-\u3096\u3400-\u9fff]', 'g') word), ' ');
END $$;--> statement-breakpoint
-- A card's name without what feeds append to tell its printings apart, as lower-case letters and digits.
-- Brackets go, but for Flesh and Blood's pitch and Pokémon's single letters. So does all after a dash
-- in games whose names have none; in the others, only a number or a word about the art.
CREATE FUNCTION namesake_key(name text, game text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  plain text := split_part(name, ' // ', 1);
BEGIN
  IF plain ~ '[([/]| [-–] ' THEN
    IF game = 'flesh-and-blood' THEN
      plain := regexp_replace(plain, '\((red|yellow|blue)\)', '\1', 'i');
    ELSIF game LIKE 'pokemon%' THEN
      plain := regexp_replace(plain, '^([A-Za-z]+ )[([]([A-Z])[])]', '\1\2');
    END IF;
    plain := regexp_replace(plain, '(?<=.)(\((?:[^()]|\([^()]*\))*\)|\[[^][]*\])', '', 'g');
    IF game IN ('magic', 'pokemon', 'pokemon-japan', 'one-piece') AND plain !~ '^(Emblem|Code Card) ' THEN
      plain := regexp_replace(plain, ' [-–] .*', '');
    END IF;
    plain := regexp_replace(plain,
      '( +[-–] +(\S*[0-9]\S*|(full|alt|alternate|alternative|extended) art|(\w+ )?(foil|holo|promo)|parallel|borderless|showcase)| [0-9]+/[0-9]{2,})+ *$', '', 'i');
  END IF;
  IF game LIKE 'pokemon%' THEN
    plain := regexp_replace(replace(plain, 'δ', ''), '^Basic (?=\w+ Energy *$)', '');
  ELSIF game = 'magic' THEN
    plain := regexp_replace(plain, ' Token *$', '');
  END IF;
  IF octet_length(plain) > length(plain) THEN
    plain := replace(search_words(plain), ' ', '');
  ELSE
    plain := regexp_replace(replace(lower(plain COLLATE "C"), '&', 'and'), '[^a-z0-9]', '', 'g');
  END IF;
  RETURN coalesce(nullif(plain, ''), name);
END $$;--> statement-breakpoint
CREATE TABLE "placeholder_pictures" (
	"key" text PRIMARY KEY NOT NULL
);--> statement-breakpoint
CREATE TABLE "replaced_pictures" (
	"key" text PRIMARY KEY NOT NULL
);--> statement-breakpoint
CREATE TABLE "imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);--> statement-breakpoint
CREATE TABLE "removed_sales" (
	"printing_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "removed_sales_printing_id_fingerprint_pk" PRIMARY KEY("printing_id","fingerprint")
);--> statement-breakpoint
CREATE TABLE "source_files" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "source_files_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	CONSTRAINT "source_files_name_unique" UNIQUE("name")
);--> statement-breakpoint
CREATE TABLE "held_files" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"fingerprint" text NOT NULL,
	"date" date,
	"reason" text NOT NULL,
	"held_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"released" boolean DEFAULT false NOT NULL,
	CONSTRAINT "held_files_name_unique" UNIQUE("name")
);--> statement-breakpoint
DROP INDEX "prices_movers";--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "delisted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "picture_links" ADD COLUMN "origin" text DEFAULT 'catalog' NOT NULL;--> statement-breakpoint
ALTER TABLE "pictures" ADD COLUMN "origin" text DEFAULT 'catalog' NOT NULL;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "catalog_set_code" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "catalog_set_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "feed_set_code" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "feed_set_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "product_name" text;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "product_number" text;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "product_url" text;--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "delisted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "product_groups" ADD COLUMN "listed_on" date;--> statement-breakpoint
ALTER TABLE "graded_sales" ADD COLUMN "import_id" integer;--> statement-breakpoint
ALTER TABLE "graded_sales" ADD COLUMN "file_id" integer;--> statement-breakpoint
ALTER TABLE "prices" ADD COLUMN "import_id" integer;--> statement-breakpoint
ALTER TABLE "prices" ADD COLUMN "file_id" integer;--> statement-breakpoint
ALTER TABLE "prices" ADD COLUMN "pinned_market" integer;--> statement-breakpoint
ALTER TABLE "prices" ADD COLUMN "pinned_on" date;--> statement-breakpoint
ALTER TABLE "prices" ADD COLUMN "pinned_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "prices" ADD COLUMN "pin_reason" text;--> statement-breakpoint
ALTER TABLE "synced_files" ADD COLUMN "stamp" text;--> statement-breakpoint
ALTER TABLE "synced_files" ADD COLUMN "awaited_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "synced_files" ADD COLUMN "awaits_after" integer;--> statement-breakpoint
ALTER TABLE "removed_sales" ADD CONSTRAINT "removed_sales_printing_id_printings_id_fk" FOREIGN KEY ("printing_id") REFERENCES "public"."printings"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "pictures_key_index" ON "pictures" USING btree ("key");--> statement-breakpoint
ALTER TABLE "printings" drop column "search_text";--> statement-breakpoint
UPDATE printings SET
  catalog_set_code = CASE WHEN catalog_set LIKE 'code-%' THEN set_code ELSE '' END,
  catalog_set_name = CASE WHEN catalog_set <> '' THEN set_name ELSE '' END,
  feed_set_code = coalesce((SELECT code FROM product_groups WHERE id = group_id), ''),
  feed_set_name = coalesce((SELECT name FROM product_groups WHERE id = group_id), ''),
  product_name = CASE WHEN catalog_set IS NULL THEN name END,
  product_number = CASE WHEN catalog_set IS NULL THEN number END;--> statement-breakpoint
-- The next import gives each set one name, and the next sync reads every product again.
INSERT INTO unlinked_games SELECT DISTINCT game FROM product_groups ON CONFLICT DO NOTHING;--> statement-breakpoint
DELETE FROM synced_files WHERE name ~ '^https?://';--> statement-breakpoint
UPDATE pictures SET origin = 'feed' WHERE source ~ '_(200w|in_1000x1000)\.jpg$'
  OR source ~ '^https?://' AND printing_id IN (SELECT id FROM printings WHERE catalog_set IS NULL);--> statement-breakpoint
UPDATE picture_links SET origin = 'feed' WHERE url ~ '_(200w|in_1000x1000)\.jpg$'
  OR printing_id IN (SELECT id FROM printings WHERE catalog_set IS NULL);--> statement-breakpoint
ALTER TABLE "printings" ADD COLUMN "search_text" text GENERATED ALWAYS AS (search_words(replace(name, chr(10), ' ') || chr(10) || replace(set_name, chr(10), ' ') || chr(10) || replace(set_code, chr(10), ' ') || chr(10) || replace(number, chr(10), ' ') || chr(10) || replace(art_note, chr(10), ' ') || chr(10) || replace(coalesce(nullif(nullif(product_name, ''), name), ''), chr(10), ' ') || chr(10) || replace(coalesce(nullif(nullif(feed_set_name, ''), set_name), nullif(nullif(catalog_set_name, ''), set_name), ''), chr(10), ' ') || chr(10) || replace(coalesce(nullif(nullif(feed_set_code, ''), set_code), nullif(nullif(catalog_set_code, ''), set_code), ''), chr(10), ' ') || chr(10) || replace(coalesce(nullif(nullif(product_number, ''), number), ''), chr(10), ' '))) STORED NOT NULL, ADD COLUMN "namesake_key" text GENERATED ALWAYS AS (namesake_key(name, game)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "printings_by_name" ON "printings" USING btree ((replace(split_part(search_text, chr(10), 1), ' ', '') COLLATE "C"),"release_date" DESC NULLS LAST,"game");--> statement-breakpoint
CREATE INDEX "printings_by_word" ON "printings" USING gin (search_terms(search_text, game)) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "printings_game_namesake_key_index" ON "printings" USING btree ("game","namesake_key");--> statement-breakpoint
ALTER TABLE "prices" RENAME COLUMN "market" TO "imported_market";--> statement-breakpoint
ALTER TABLE "prices" ADD COLUMN "market" integer GENERATED ALWAYS AS (coalesce(pinned_market, imported_market)) STORED, ADD COLUMN "mover" boolean GENERATED ALWAYS AS ((condition = 'NM' AND pinned_market IS NULL AND imported_market >= 100 AND market_month_ago >= 100 AND abs(imported_market - market_month_ago) >= 100) IS TRUE) STORED;--> statement-breakpoint
CREATE INDEX "prices_of_movers" ON "prices" USING btree ("card_id") WHERE mover;--> statement-breakpoint
-- The next import takes these off their printings.
INSERT INTO placeholder_pictures
SELECT key FROM pictures JOIN printings ON printings.id = printing_id WHERE source ~ '^https?://'
GROUP BY key HAVING count(DISTINCT namesake_key) >= 3;--> statement-breakpoint
UPDATE cards SET delisted = true FROM (
  SELECT id, date < max(date) OVER printing
    OR coalesce(market, low) IS NULL AND max(date) FILTER (WHERE coalesce(market, low) IS NOT NULL) OVER printing >= date AS dropped
  FROM cards JOIN prices ON card_id = id AND condition = 'NM' AND source = 'feed'
  WINDOW printing AS (PARTITION BY printing_id)
) judged WHERE cards.id = judged.id AND dropped;--> statement-breakpoint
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
DELETE FROM shared_values WHERE name = 'revaluation-revision';--> statement-breakpoint
-- Text as ticket search compares it: lower case, without accents, Hebrew points or apostrophes.
CREATE FUNCTION fold_text(words text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT replace(lower(CASE WHEN octet_length(words) = length(words) THEN words ELSE normalize(
    regexp_replace(normalize(translate(words, '™®', ''), NFKD), '[\u0300-\u036f\u0591-\u05c7\u2019]', '', 'g'),
    NFC) END), '''', '')
$$;
--> statement-breakpoint
-- The words of a text in order, numbers without leading zeros, each with its English stem (none for
-- a word such as "the"). Scripts written without spaces give every pair of neighbouring characters.
CREATE FUNCTION text_tokens(words text) RETURNS TABLE (word text, stem text)
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE ROWS 50 AS $$
  SELECT word, (ts_lexize('pg_catalog.english_stem', word))[1]
  FROM regexp_matches(public.fold_text(words),
      '([0-9a-z\u00df-\u00f6\u00f8-\u0dff\u0e80-\u1fff]+)|([\u0e00-\u0e7f\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7a3]+)', 'g') run,
    LATERAL (
      SELECT left(regexp_replace(run[1], '^0+(?=[0-9]+$)', ''), 60) WHERE run[1] IS NOT NULL
      UNION ALL SELECT substr(run[2], place, 2) FROM generate_series(1, length(run[2])) place
    ) token(word)
$$;
--> statement-breakpoint
CREATE FUNCTION text_stems(words text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT ARRAY(SELECT DISTINCT stem FROM public.text_tokens(words) WHERE stem IS NOT NULL)
$$;
--> statement-breakpoint
-- Each word as a stem, for its other forms, and as written, for a search that is still being typed.
CREATE FUNCTION ticket_words(words text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT array_to_tsvector(ARRAY(SELECT unnest(ARRAY[word, stem]) FROM public.text_tokens(words) WHERE stem IS NOT NULL))
$$;
--> statement-breakpoint
CREATE TABLE "agent_settings" (
	"user_id" text PRIMARY KEY NOT NULL,
	"mail_new" boolean NOT NULL,
	"mail_mine" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "help_answers" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"title_stems" text[] GENERATED ALWAYS AS (text_stems(title)) STORED,
	"text_stems" text[] GENERATED ALWAYS AS (text_stems(text)) STORED
);
--> statement-breakpoint
DROP INDEX "tickets_assignee_id_status_index";--> statement-breakpoint
DROP INDEX "tickets_card_id_index";--> statement-breakpoint
ALTER TABLE "tickets" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD COLUMN "words" "tsvector";--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "guest_email" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "priority" text DEFAULT 'normal' NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "tags" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "snoozed_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "helped" boolean;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "correction_untold" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "agent_settings" ADD CONSTRAINT "agent_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "prices_pinned_until_index" ON "prices" USING btree ("pinned_until") WHERE pinned_until IS NOT NULL;--> statement-breakpoint
CREATE INDEX "ticket_messages_words_index" ON "ticket_messages" USING gin ("words") WITH (fastupdate=false) WHERE words IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tickets_assignee_id_status_inbox_rank_number_index" ON "tickets" USING btree ("assignee_id","status","inbox_rank","number");--> statement-breakpoint
CREATE INDEX "tickets_status_assignee_id_snoozed_until_index" ON "tickets" USING btree ("status","assignee_id","snoozed_until");--> statement-breakpoint
CREATE INDEX "tickets_card_id_status_index" ON "tickets" USING btree ("card_id","status");--> statement-breakpoint
CREATE INDEX "tickets_guest_email_index" ON "tickets" USING btree ("guest_email") WHERE guest_email IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tickets_tags_index" ON "tickets" USING gin ("tags") WITH (fastupdate=false) WHERE tags <> '{}';--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_one_writer" CHECK ((user_id IS NULL) <> (guest_email IS NULL));--> statement-breakpoint
-- Existing tickets: their search words anew, previews without half an emoji, and no former agent as assignee.
UPDATE tickets SET
  words = ticket_words(concat_ws(E'\n', subject, body,
    (SELECT concat_ws(' ', name, set_name, printings.number, variant)
      FROM cards JOIN printings ON printings.id = printing_id WHERE cards.id = card_id),
    (SELECT left(string_agg(text, E'\n' ORDER BY revision), 50000) FROM ticket_messages WHERE ticket_id = tickets.id))),
  last_text = rtrim(last_text, U&'\FFFD'),
  assignee_id = (SELECT id FROM users WHERE id = assignee_id AND role = 'agent');
--> statement-breakpoint
UPDATE ticket_messages SET words = ticket_words(text) WHERE ticket_id IN (
  SELECT ticket_id FROM ticket_messages GROUP BY ticket_id HAVING sum(length(text) + 1) > 50000);--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reason" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "photo_key" text;--> statement-breakpoint
UPDATE "reports" SET "photo_key" = "posts"."photo_key" FROM "posts" WHERE "posts"."id" = "reports"."target_id";--> statement-breakpoint
-- Every run of three characters, so that an index can find a part of a name or an address.
-- Its cost keeps the planner on that index.
CREATE FUNCTION text_fragments(words text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT COST 1000 AS $$
  SELECT ARRAY(SELECT substr(folded, place, 3) FROM public.fold_text(words) folded, generate_series(1, length(folded) - 2) place)
$$;
--> statement-breakpoint
CREATE INDEX "users_by_fragment" ON "users" USING gin (text_fragments(split_part(email, '@', 1) || ' ' || regexp_replace(name, '^Collector ', ''))) WITH (fastupdate=false);
