import { languageNameOf } from './describe-record';

export const LANGUAGE_OPTIONS = ['en', 'ja', 'de', 'fr', 'it', 'es', 'pt', 'ko', 'zh', 'ru'].map(
  (value) => ({ value, label: languageNameOf(value) }),
);
