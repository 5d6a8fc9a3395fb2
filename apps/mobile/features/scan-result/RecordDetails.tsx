import { GAME_NAMES } from '@tcscan/contracts/games';
import { EDITION_NAMES, FINISH_NAMES } from '@tcscan/contracts/variant-names';
import { router } from 'expo-router';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Select, Stepper, Text } from '@/components/ui';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { joinFacts, priceAt, priceBehind } from '@/features/cards/describe';
import { LANGUAGE_OPTIONS, languageNameOf, slabNameOf } from '@/features/cards/describe-copy';
import { MarketplaceLink } from '@/features/cards/PriceOrigin';
import { revise, scanIdOf, type Settled } from '@/features/scanned';
import { ReportScanButton } from '@/features/support/ReportButton';
import { useMoney } from '@/lib/money';
import { CardChooser } from './CardChooser';
import { ResultSummary } from './ResultSummary';
import { SlabSheet } from './SlabSheet';
import { Variants } from './Variants';

const MAX_QUANTITY = 999;

export function openCardOf(record: Settled): void {
  const { key, chosen, copy, inHistory } = record;
  const scanId = inHistory ? scanIdOf(record) : undefined;
  const params = { id: chosen.card.id, scan: key, scanId, condition: copy.condition };
  router.push({ pathname: '/card/[id]', params });
}

function readingOf({ seen: { number, edition, finish, language } }: Settled): string {
  return joinFacts(
    number && `#${number}`,
    edition && EDITION_NAMES[edition],
    finish && FINISH_NAMES[finish],
    language && languageNameOf(language),
  );
}

export interface RecordDetailsProps {
  record: Settled;
  /** Buttons under the choosers. Without them nothing leads to another screen, which a sheet would cover. */
  actions?: (record: Settled) => ReactNode;
}

/** Everything about one scanned card, and every way to correct it. */
export function RecordDetails({ record, actions }: RecordDetailsProps): ReactElement {
  const { key, chosen, copy, quantity } = record;
  const { card } = chosen;
  const [asking, setAsking] = useState<'card' | 'slab' | null>(null);
  const money = useMoney();
  const price = copy.slab ? undefined : priceAt(chosen.prices, copy.condition);
  const basis = copy.slab ? undefined : priceBehind(chosen.prices, copy.condition);
  const reading = readingOf(record);
  const ownLanguage = { value: null, label: languageNameOf(card.language) };
  const otherLanguages = LANGUAGE_OPTIONS.filter(({ value }) => !card.language.startsWith(value));

  return (
    <View className="gap-3">
      <ResultSummary record={record} />
      <View className="-mt-2.5 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="caption">{joinFacts(GAME_NAMES[card.game], card.artNote)}</Text>
          {price?.low != null && (
            <Text variant="mono" tone="soft" className="text-xs">
              Low {money.format(price.low)}
            </Text>
          )}
        </View>
        {reading ? <Text variant="caption">Read from the photo: {reading}</Text> : null}
        {basis && <MarketplaceLink price={basis} />}
      </View>
      {!copy.slab && (
        <ConditionChooser
          value={copy.condition}
          onChange={(condition) => revise(key, { condition })}
        />
      )}
      <Variants record={record} />
      <View className="flex-row flex-wrap gap-2">
        <Select
          chip
          label="Language"
          options={[ownLanguage, ...otherLanguages]}
          value={copy.language}
          onChange={(language) => revise(key, { language })}
          className="grow"
        />
        <Button
          compact
          label={copy.slab ? joinFacts(slabNameOf(copy.slab), copy.slab.cert) : 'Slab'}
          icon={CertificateIcon}
          variant="outline"
          className="grow"
          onPress={() => setAsking('slab')}
        />
        {!copy.slab?.cert && (
          <Stepper
            label="quantity"
            value={quantity}
            max={MAX_QUANTITY}
            onChange={(next) => revise(key, { quantity: next })}
          />
        )}
      </View>
      {actions && <View className="flex-row flex-wrap gap-2">{actions(record)}</View>}
      <View className="-mx-2 -mb-2 flex-row flex-wrap border-t border-rule pt-1">
        <Button
          compact
          label="Not this card?"
          icon={SwapIcon}
          variant="ghost"
          className="px-2"
          onPress={() => setAsking('card')}
        />
        {actions && (
          <Button
            compact
            label="Card detail"
            icon={ChartBarIcon}
            variant="ghost"
            className="px-2"
            onPress={() => openCardOf(record)}
          />
        )}
        {actions && record.inHistory && (
          <ReportScanButton
            scanId={scanIdOf(record)}
            shown={chosen}
            copy={copy}
            className="ml-auto"
          />
        )}
      </View>
      {asking === 'card' && <CardChooser recordKey={key} onClose={() => setAsking(null)} />}
      {asking === 'slab' && <SlabSheet record={record} onClose={() => setAsking(null)} />}
    </View>
  );
}
