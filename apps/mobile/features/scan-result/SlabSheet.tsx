import { gradesGivenBy, GRADING_COMPANIES } from '@tcscan/contracts/cards';
import type { Slab } from '@tcscan/contracts/copy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Field, Segmented, Sheet, Tappable, Text, TextField } from '@/components/ui';
import { revise, type Scanned } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { lacksGrade } from './describe-record';

const COMPANIES = [
  ...GRADING_COMPANIES.map((value) => ({ value, label: value })),
  { value: 'other' as const, label: 'Other' },
];
const MAX_CERT_LENGTH = 30;

const gradesOf = (company: Slab['company']): number[] =>
  gradesGivenBy(company && company !== 'other' ? company : 'BGS').reverse();

/** Asks for what a slab's label says. */
export function SlabSheet({
  record,
  onClose,
}: {
  record: Scanned;
  onClose: () => void;
}): ReactElement {
  const known = record.copy.slab ?? record.seen.slab;
  const [company, setCompany] = useState(known?.company ?? null);
  const [grade, setGrade] = useState(known?.grade ?? null);
  const [cert, setCert] = useState(known?.cert ?? '');
  const grades = gradesOf(company);

  function save(slab: Slab | null): void {
    revise(record.key, { slab });
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title="What is its grade?"
      dirty={cert !== (known?.cert ?? '')}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button label="Not a slab" variant="outline" onPress={() => save(null)} />
          <Button
            label="Save grade"
            className="grow"
            disabled={!company || !grade || !grades.includes(grade)}
            onPress={() => save({ company, grade, cert: cert.trim() || null })}
          />
        </View>
      }
    >
      {lacksGrade(record.copy) && (
        <Text variant="small" tone="soft">
          The label could not be read in full. A slab has no price until its grade is known.
        </Text>
      )}
      <Field label="Company">
        <Segmented label="Company" options={COMPANIES} value={company} onChange={setCompany} />
      </Field>
      <Field label="Grade">
        <View
          role="radiogroup"
          aria-label="Grade"
          className="flex-row flex-wrap rounded-control bg-well"
        >
          {grades.map((value) => (
            <Tappable
              key={value}
              role="radio"
              aria-checked={value === grade}
              onPress={() => setGrade(value)}
              className={cn(
                'w-[14.28%] items-center justify-center rounded-control border',
                value === grade ? 'border-ink-soft bg-surface' : 'border-transparent',
              )}
            >
              <Text
                variant="price"
                tone={value === grade ? 'ink' : 'soft'}
                maxFontSizeMultiplier={1.5}
              >
                {value}
              </Text>
            </Tappable>
          ))}
        </View>
      </Field>
      <TextField
        label="Certificate (optional)"
        value={cert}
        onChangeText={setCert}
        maxLength={MAX_CERT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
