import { entryFieldsOf, slabFaultOf } from '@tcscan/contracts/collection';
import { foreignLanguage, type Copy } from '@tcscan/contracts/copy';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { useState } from 'react';

/** A card and its copy while a form edits them. */
export interface CopyDraft {
  priced: ScannedVariant;
  copy: Copy;
  /** Only what differs from where the form began. */
  changes: Partial<ScannedVariant & Copy>;
  dirty: boolean;
  /** Shown from the first attempt to save. */
  gradeError?: string;
  change: (changes: Partial<Copy>) => void;
  changeCard: (priced: ScannedVariant, unlistedVariant?: string | null) => void;
  /** Whether it can be saved. */
  check: () => boolean;
}

export function useCopyDraft(firstCard: ScannedVariant, firstCopy: Copy): CopyDraft {
  const [first] = useState({ priced: firstCard, copy: firstCopy });
  const [{ priced, copy }, setDraft] = useState(first);
  const [checked, setChecked] = useState(false);
  const fault = slabFaultOf(entryFieldsOf(copy));
  const differing = Object.entries(copy).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(first.copy[name as keyof Copy]),
  );
  const { card, prices, estimates } = priced;
  const changes = {
    ...Object.fromEntries(differing),
    ...(card.id !== first.priced.card.id && { card, prices, estimates }),
  };
  return {
    priced,
    copy,
    changes,
    dirty: Object.keys(changes).length > 0,
    gradeError: checked ? fault?.message : undefined,
    change: (changed) => setDraft({ priced, copy: { ...copy, ...changed } }),
    changeCard: (other, unlistedVariant = null) =>
      setDraft({
        priced: other,
        copy: { ...copy, unlistedVariant, language: foreignLanguage(other.card, copy.language) },
      }),
    check() {
      setChecked(true);
      return !fault;
    },
  };
}
