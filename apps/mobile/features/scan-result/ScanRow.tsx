import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, Text, type Tone } from '@/components/ui';
import { CardArt, CardFrame } from '@/features/cards/CardArt';
import { joinFacts, placeOf } from '@/features/cards/describe';
import { formatValue } from '@/features/cards/describe-copy';
import {
  isSettled,
  useInCollection,
  useScanPhoto,
  valueOfScanned,
  type Scanned,
} from '@/features/scanned';
import { useMoney } from '@/lib/money';
import { copyFactsOf, figureOf, priceNoteOf, type Note } from './describe-record';
import { useIsFind } from './finds';

interface ScanRowProps {
  art: ReactNode;
  title: string;
  figure?: string;
  tone?: Tone;
  lines: string[];
  note?: Note;
  onPress: () => void;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** A row of the list or of history. */
export function ScanRow({
  art,
  title,
  figure,
  tone,
  lines,
  note,
  onPress,
  children,
}: ScanRowProps): ReactElement {
  return (
    <View className="flex-row items-center border-b border-rule py-2">
      <Tappable onPress={onPress} className="flex-1 flex-row items-center gap-3">
        {art}
        <View className="flex-1">
          <View className="flex-row items-baseline gap-2">
            <Text variant="name" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <Text variant="price" tone={tone}>
              {figure}
            </Text>
          </View>
          {lines.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
          {note && (
            <Text variant="caption" tone={note.caution ? 'loss' : 'soft'}>
              {note.caution ? note.text : note.date}
            </Text>
          )}
        </View>
      </Tappable>
      {children ? <View className="-mr-3 flex-row">{children}</View> : null}
    </View>
  );
}

function OwnPhoto({ record }: { record: Scanned }): ReactElement {
  return <CardFrame uri={useScanPhoto(record)} width={44} />;
}

export function nameOfRecord({ chosen, candidates, status }: Scanned): string {
  if (status === 'unsent' && !chosen) return 'Photo waiting';
  return (chosen ?? (status === 'doubtful' ? candidates[0] : null))?.card.name ?? 'Not recognized';
}

const UNSETTLED = {
  unsent: 'It is sent as soon as it can be',
  doubtful: 'To check: choose the printing',
  unrecognized: 'To check: say which card it is',
  settled: '',
};

interface RecordRowProps extends Pick<ScanRowProps, 'onPress' | 'children'> {
  record: Scanned;
  /** Of a group of like copies that the row stands for. */
  quantity?: number;
}

export function RecordRow({
  record,
  quantity = record.quantity,
  ...row
}: RecordRowProps): ReactElement {
  const money = useMoney();
  const collected = useInCollection(record) && quantity === record.quantity;
  const find = useIsFind(record);
  const title = nameOfRecord(record);
  if (!isSettled(record))
    return (
      <ScanRow
        art={<OwnPhoto record={record} />}
        figure={figureOf(record, money)}
        tone="soft"
        lines={[]}
        note={{ text: UNSETTLED[record.status], caution: true }}
        {...{ title, ...row }}
      />
    );
  const { chosen, copy, stranded } = record;
  const { market } = valueOfScanned(record, money);
  const each = quantity > 1 && `${quantity} × ${formatValue(market, money)}`;
  return (
    <ScanRow
      art={<CardArt card={chosen.card} />}
      figure={`${find ? '★ ' : ''}${formatValue(market && market * quantity, money)}`}
      tone={find ? 'gain' : 'ink'}
      lines={[
        joinFacts(placeOf(chosen.card), chosen.card.sample && 'Sample'),
        joinFacts(each, copyFactsOf(chosen.card, copy), collected && 'In collection'),
      ]}
      note={stranded ? { text: stranded, caution: true } : priceNoteOf(chosen, copy)}
      {...{ title, ...row }}
    />
  );
}
