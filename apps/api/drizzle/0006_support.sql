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
  SELECT ticket_id FROM ticket_messages GROUP BY ticket_id HAVING sum(length(text) + 1) > 50000);
