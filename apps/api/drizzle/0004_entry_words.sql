ALTER TABLE "collection_items" ADD COLUMN "words" text;--> statement-breakpoint
UPDATE collection_items SET words = concat_ws(' ', printings.search_text, lower(cards.variant),
  search_words(nullif(concat_ws(' ', unlisted_variant, grade_company, cert), '')))
FROM cards JOIN printings ON printings.id = cards.printing_id WHERE cards.id = card_id;
