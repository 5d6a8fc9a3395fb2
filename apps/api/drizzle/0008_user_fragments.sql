-- Every run of three characters, so that an index can find a part of a name or an address.
-- Its cost keeps the planner on that index.
CREATE FUNCTION text_fragments(words text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT COST 1000 AS $$
  SELECT ARRAY(SELECT substr(folded, place, 3) FROM public.fold_text(words) folded, generate_series(1, length(folded) - 2) place)
$$;
--> statement-breakpoint
CREATE INDEX "users_by_fragment" ON "users" USING gin (text_fragments(split_part(email, '@', 1) || ' ' || regexp_replace(name, '^Collector ', ''))) WITH (fastupdate=false);