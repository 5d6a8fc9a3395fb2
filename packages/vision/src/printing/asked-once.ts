import type { Catalog } from '../types';

/** The catalog for one scan: a question may be put early, and its answer be waited for later. */
export function askedOnce(catalog: Catalog): Catalog & { answered(): Promise<unknown> } {
  const answers = new Map<string, Promise<unknown>>();
  const once = <Answer>(question: unknown[], ask: () => Promise<Answer>): Promise<Answer> =>
    answers.getOrInsertComputed(JSON.stringify(question), ask) as Promise<Answer>;
  return {
    relatives: (ids) => once(['relatives', ids], () => catalog.relatives(ids)),
    namesLike: (texts, scope) => once(['namesLike', texts], () => catalog.namesLike(texts, scope)),
    named: (name, scope) => once(['named', name], () => catalog.named(name, scope)),
    answered: () => Promise.allSettled(answers.values()),
  };
}
