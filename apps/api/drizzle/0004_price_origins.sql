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
) judged WHERE cards.id = judged.id AND dropped;
