import { GRADING_COMPANIES } from '@tcscan/contracts/cards';
import { getCard, toPriced } from '@tcscan/contracts/catalog';
import { MAX_CERT_LENGTH, type Slab } from '@tcscan/contracts/copy';
import { valueOf } from '@tcscan/contracts/valuation';
import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Field, NumberField, Segmented, Select, TextField } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import {
  cardAsHeld,
  LANGUAGE_OPTIONS,
  languageNameOf,
  variantOf,
} from '@/features/cards/describe-copy';
import { useApiQuery } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { PrintingsSheet } from './PrintingsSheet';
import type { CopyDraft } from './useCopyDraft';

const KINDS = [
  { value: false, label: 'Raw' },
  { value: true, label: 'Graded' },
];
const COMPANIES = [
  ...GRADING_COMPANIES.map((value) => ({ value, label: value })),
  { value: 'other' as const, label: 'Other' },
];
const NEW_SLAB: Slab = { company: 'PSA', grade: null, cert: null };

function VariantSelect({ draft }: { draft: CopyDraft }): ReactElement {
  const { priced, copy } = draft;
  const money = useMoney();
  const known = useApiQuery(getCard, { params: { id: priced.card.id } }).data?.variants.map(
    toPriced,
  );
  // A variant that the catalog lacks stays on offer after another has been tried.
  const [first] = useState({ priced, name: copy.unlistedVariant });
  const unlisted = first.priced.card.printingId === priced.card.printingId && first.name;
  const variants = known ?? [priced];
  const options = variants.map((variant) => ({
    value: variant.card.variant,
    label: variant.card.variant,
    detail: `${money.format(valueOf(variant).market)} Near Mint`,
  }));
  if (unlisted && !options.some(({ value }) => value === unlisted))
    options.push({
      value: unlisted,
      label: unlisted,
      detail: 'Not in the catalog: a stand-in price',
    });
  return (
    <Select
      label="Variant"
      className="flex-1"
      options={options}
      value={variantOf(priced.card, copy)}
      onChange={(name) => {
        const listed = variants.find(({ card }) => card.variant === name);
        draft.changeCard(listed ?? first.priced, listed ? null : name);
      }}
    />
  );
}

function LanguageSelect({ draft: { priced, copy, change } }: { draft: CopyDraft }): ReactElement {
  const others = new Set([...LANGUAGE_OPTIONS.map(({ value }) => value), copy.language ?? 'en']);
  const options = [...others]
    .filter((code) => !priced.card.language.startsWith(code))
    .map((value) => ({ value, label: languageNameOf(value) }));
  return (
    <Select
      label="Language"
      className="flex-1"
      options={[{ value: null, label: languageNameOf(priced.card.language) }, ...options]}
      value={copy.language}
      onChange={(language) => change({ language })}
    />
  );
}

function SlabFields({ draft, slab }: { draft: CopyDraft; slab: Slab }): ReactElement {
  const change = (changes: Partial<Slab>): void => draft.change({ slab: { ...slab, ...changes } });
  return (
    <>
      <Field label="Company">
        <Segmented
          label="Company"
          options={COMPANIES}
          value={slab.company}
          onChange={(company) => change({ company })}
        />
      </Field>
      <View className="flex-row gap-3">
        <NumberField
          label="Grade"
          className="flex-1"
          hint={slab.grade === null ? 'Unpriced without it.' : undefined}
          value={slab.grade}
          onValue={(grade) => change({ grade })}
          error={draft.gradeError}
        />
        <TextField
          label="Certificate"
          className="flex-1"
          hint="Optional."
          value={slab.cert ?? ''}
          onChangeText={(cert) => change({ cert: cert.trim() || null })}
          maxLength={MAX_CERT_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </View>
    </>
  );
}

/** A form's fields for which card a copy is: printing, variant, language, and condition or slab. */
export function CopyFields({
  draft,
  onOpenCard,
}: {
  draft: CopyDraft;
  onOpenCard?: () => void;
}): ReactElement {
  const { priced, copy } = draft;
  const [choosing, setChoosing] = useState(false);
  // A look at Raw must not lose the certificate.
  const [setAside, setSetAside] = useState(NEW_SLAB);

  function chooseKind(graded: boolean): void {
    if (copy.slab) setSetAside(copy.slab);
    draft.change({ slab: graded ? (copy.slab ?? setAside) : null });
  }

  return (
    <>
      <CardRow
        card={cardAsHeld(priced.card, copy)}
        onPress={onOpenCard}
        trailing={
          <Button
            compact
            icon={SwapIcon}
            label="Printing"
            aria-label="Change printing"
            variant="outline"
            onPress={() => setChoosing(true)}
          />
        }
      />
      <View className="flex-row gap-3">
        <VariantSelect draft={draft} />
        <LanguageSelect draft={draft} />
      </View>
      <Segmented
        label="Raw or graded"
        options={KINDS}
        value={copy.slab !== null}
        onChange={chooseKind}
      />
      {copy.slab ? (
        <SlabFields draft={draft} slab={copy.slab} />
      ) : (
        <Field label="Condition">
          <ConditionChooser
            value={copy.condition}
            onChange={(condition) => draft.change({ condition })}
          />
        </Field>
      )}
      <PrintingsSheet
        cardId={priced.card.id}
        open={choosing}
        onClose={() => setChoosing(false)}
        onPick={(picked) => picked.card.id !== priced.card.id && draft.changeCard(picked)}
      />
    </>
  );
}
