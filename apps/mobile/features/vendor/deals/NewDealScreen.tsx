import { centsIn } from '@tcscan/contracts/books';
import { DEAL_TYPES, DIRECTIONS_OF, type Direction } from '@tcscan/contracts/deals';
import { fromCents } from '@tcscan/contracts/money';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Notice } from '@/components/shell/WaitingChanges';
import { Button, NumberField, Section, Text } from '@/components/ui';
import { joinFacts } from '@/features/cards/describe';
import { countOf } from '@/lib/format';
import { AddCards } from '../AddCards';
import { formatBooked } from '../amounts';
import { ShowSelect } from '../shows/ShowSelect';
import { DEAL_NAMES, SIDE_NAMES } from './deal-parts';
import { copiesOf, priceOf, sideOf } from './draft';
import { useRecordedDeals } from './drafts';
import { DraftRow } from './DraftRow';
import { useDealDraft, type DealDraft } from './useDealDraft';

const CASH_FIELDS = [
  ['cashIn', 'Cash in'],
  ['cashOut', 'Cash out'],
] as const;

function Side({ draft, direction }: { draft: DealDraft; direction: Direction }): ReactElement {
  const lines = draft.lines.filter((line) => line.direction === direction);
  const prices = copiesOf(lines).map((line) => priceOf(line, draft.terms));
  const total = formatBooked(fromCents(centsIn(prices)), draft.terms);
  const summary = <Text variant="price">{joinFacts(countOf(prices.length, 'card'), total)}</Text>;
  return (
    <View role="group" aria-label={SIDE_NAMES[direction]}>
      <Section title={SIDE_NAMES[direction]} action={summary}>
        {!draft.write && (
          <AddCards
            title={SIDE_NAMES[direction]}
            summary={summary}
            fromStock={direction === 'out'}
            destination={sideOf(draft, direction)}
          />
        )}
        {lines.map((line) => (
          <DraftRow key={line.key} draft={draft} line={line} />
        ))}
      </Section>
    </View>
  );
}

export function NewDealScreen(): ReactElement {
  const params = useLocalSearchParams<{ type?: string; draft?: string }>();
  const type = DEAL_TYPES.find((known) => known === params.type) ?? 'sell';
  const draft = useDealDraft(type, params.draft);
  const { verb, noun } = DEAL_NAMES[type];
  const recorded = useRecordedDeals((ids) => ids[draft.id]);
  const focused = useIsFocused();
  useEffect(() => {
    if (recorded && focused) router.replace(`/deals/${draft.id}`);
  }, [recorded, focused, draft.id]);
  const waiting = draft.write && !draft.recording;
  return (
    <Screen
      title={verb}
      back="/vendor"
      footer={
        <>
          {draft.faults.deal ? (
            <Text variant="small" tone="danger" role="alert">
              {draft.faults.deal}
            </Text>
          ) : null}
          {waiting && (
            <Notice
              title="Not confirmed yet"
              text="It is kept on this device, and recorded once as soon as the server takes it."
            >
              <Button
                compact
                label="Next deal"
                variant="ghost"
                onPress={() => router.dismissTo('/vendor')}
              />
            </Notice>
          )}
          <Button
            label={`Record ${noun.toLowerCase()}`}
            disabled={draft.lines.length === 0}
            loading={draft.recording}
            onPress={draft.record}
          />
        </>
      }
    >
      <ShowSelect />
      {DIRECTIONS_OF[type].map((direction) => (
        <Side key={direction} draft={draft} direction={direction} />
      ))}
      <View className="flex-row gap-3 pt-2">
        {CASH_FIELDS.map(([name, label]) => (
          <NumberField
            key={name}
            asMoney
            selectTextOnFocus
            label={`${label} (${draft.terms.currency})`}
            className="flex-1"
            value={draft.cash[name]}
            onValue={(typed) => draft.typeCash({ [name]: typed })}
            error={draft.faults[name]}
          />
        ))}
      </View>
    </Screen>
  );
}
