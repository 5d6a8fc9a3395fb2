import { CONDITION_NAMES, CONDITIONS } from '@tcscan/contracts/cards';
import type { Copy } from '@tcscan/contracts/copy';
import type { ScannedVariant } from '@tcscan/contracts/scan';
import { valueOf } from '@tcscan/contracts/valuation';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';

import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type PressableProps } from 'react-native';
import { Icon, Tappable, Text, type Glyph } from '@/components/ui';
import { formatValue, languageNameOf, slabNameOf } from '@/features/cards/describe-copy';
import { lacksGrade } from '@/features/scan-result/describe-record';

import { isSettled, revise, type Scanned, type Settled } from '@/features/scanned';
import { cn } from '@/lib/cn';
import { useMoney, type Money } from '@/lib/money';
import type { Scanner } from './scanner';

/** The characters that fit a fifth of a small phone. */
const LONGEST_PRICE = 8;

function priceOf(priced: ScannedVariant, copy: Copy, money: Money): string {
  const { market, estimated } = valueOf(priced, copy, money);
  return `${estimated ? '~' : ''}${formatValue(market, money)}`;
}

interface CellProps extends PressableProps {
  label: string;
  /** Under the label. */
  price?: string | null;
  icon?: Glyph;
}

function Cell({ label, price, icon, className, ...press }: CellProps): ReactElement {
  return (
    <Tappable
      className={cn(
        'flex-row items-center justify-center gap-1.5 border-r border-rule px-3',
        className,
      )}
      {...press}
    >
      <View className="items-center">
        <Text variant={price ? 'caption' : 'name'} maxFontSizeMultiplier={price ? 1.15 : 1.35}>
          {label}
        </Text>
        {price && (
          <Text variant="price" className="text-[13px] leading-4" maxFontSizeMultiplier={1.15}>
            {price}
          </Text>
        )}
      </View>
      {icon && <Icon icon={icon} size={13} tone="soft" weight="bold" />}
    </Tappable>
  );
}

function Conditions({ record, onChosen }: { record: Scanned; onChosen: () => void }): ReactElement {
  const money = useMoney();
  const { chosen, copy } = record;
  const prices = CONDITIONS.map(
    (condition) => chosen && priceOf(chosen, { ...copy, condition }, money),
  );
  const fit = prices.every((price) => price && price.length <= LONGEST_PRICE);
  return (
    <View role="radiogroup" aria-label="Condition" className="flex-1 flex-row">
      {CONDITIONS.map((condition, place) => (
        <Cell
          key={condition}
          role="radio"
          aria-checked={condition === copy.condition}
          aria-label={`${CONDITION_NAMES[condition]}, ${condition} ${prices[place] ?? ''}`}
          label={condition}
          price={fit ? prices[place] : null}
          className={cn(
            'flex-1 overflow-hidden px-0',
            condition === copy.condition && 'bg-overlay',
            condition === 'DMG' && 'border-r-0',
          )}
          onPress={() => {
            revise(record.key, { condition });
            onChosen();
          }}
        />
      ))}
    </View>
  );
}

/** One tap for each thing that the photo may have been read wrongly for. */
function Overrules({ record, onDoubt }: { record: Settled; onDoubt: () => void }): ReactNode {
  const { key, copy, chosen, variants } = record;
  const money = useMoney();
  const others = copy.unlistedVariant
    ? variants
    : variants.filter(({ card }) => card.id !== chosen.card.id);
  const not = (label: string): Pick<CellProps, 'label' | 'icon' | 'className' | 'aria-label'> => ({
    label,
    icon: XIcon,
    className: 'grow',
    'aria-label': `Not ${label}`,
  });
  if (others.length === 0 && !copy.language && !copy.slab)
    return <Cell label="Not this card?" className="grow" onPress={onDoubt} />;
  return (
    <>
      {copy.slab && (
        <Cell
          {...not('Slab')}
          aria-label="Not a slab"
          onPress={() => revise(key, { slab: null })}
        />
      )}
      {copy.language && (
        <Cell
          {...not(languageNameOf(copy.language))}
          onPress={() => revise(key, { language: null })}
        />
      )}
      {others.map((variant) => (
        <Cell
          key={variant.card.id}
          label={variant.card.variant}
          className="grow px-2"
          price={priceOf(variant, copy, money)}
          onPress={() => revise(key, { chosen: variant })}
        />
      ))}
    </>
  );
}

interface QuickChoicesProps {
  scanner: Scanner;
  record: Scanned;
  /** At the right end. */
  children: ReactNode;
}

/** The strip under a result: its condition or grade, and what may be overruled. */
export function QuickChoices({ scanner, record, children }: QuickChoicesProps): ReactElement {
  const [grading, setGrading] = useState(false);
  const { copy } = record;

  return (
    <View className="flex-row border-t border-rule">
      {grading ? (
        <Conditions record={record} onChosen={() => setGrading(false)} />
      ) : (
        <>
          {copy.slab ? (
            <Cell
              label={lacksGrade(copy) ? 'Enter the grade' : slabNameOf(copy.slab)}
              icon={CaretDownIcon}
              onPress={() => scanner.open('slab')}
            />
          ) : (
            <Cell
              label={copy.condition}
              aria-label={`Condition: ${CONDITION_NAMES[copy.condition]}, ${copy.condition}`}
              icon={CaretDownIcon}
              onPress={() => setGrading(true)}
            />
          )}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="flex-1"
            contentContainerClassName="grow"
          >
            {isSettled(record) && (
              <Overrules record={record} onDoubt={() => scanner.open('chooser')} />
            )}
          </ScrollView>
          {children}
        </>
      )}
    </View>
  );
}
