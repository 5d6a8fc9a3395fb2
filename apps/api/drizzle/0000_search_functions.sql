-- Text as search compares it, for the catalog and for what people type alike: lower-case words
-- without accents or punctuation, letters parted from digits, no leading zeros, each Chinese or
-- Japanese character a word of its own, and a set total as "/167". Line breaks part fields and stay.
-- It names every character itself, so the database's locale makes no difference.
CREATE FUNCTION search_words(words text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
  IF octet_length(words) > length(words) THEN
    words := normalize(translate(words, '™®´', ''), NFKD);
    words := regexp_replace(words, '[\u0300-\u036f\u3099\u309a\u30fc\u2018\u2019]', '', 'g');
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
END $$;
--> statement-breakpoint
-- What the index holds for a printing: every word, the name's words again after "^", and the game after "=".
-- Its cost keeps the planner on the index, and it is not marked parallel safe because starting a
-- worker takes longer than a search.
CREATE FUNCTION search_terms(search_text text, game text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT COST 1000 AS $$
BEGIN
  RETURN array_to_tsvector(array_remove(array_remove(string_to_array(
    '=' || game || ' ^' || replace(split_part(search_text, E'\n', 1), ' ', ' ^') || ' ' || replace(search_text, E'\n', ''),
    ' '), ''), '^'));
END $$;
