import { CONDITION_NAMES, type Condition } from '@tcscan/contracts/cards';
import type { ReactElement } from 'react';
import type { History } from './price-history';
import { ValueChart } from '@/features/prices/ValueChart';
import { NotLoaded, SectionNote } from '@/features/cards/SectionNote';

interface PriceChartProps {
  label: string;
  history: History | undefined;
  condition: Condition;
  loading: boolean;
}

export function PriceChart({ label, history, condition, loading }: PriceChartProps): ReactElement {
  if (!history) return <NotLoaded loading={loading} />;
  const points = history[condition] ?? history.NM;
  return (
    <>
      {!history[condition] && (
        <SectionNote>
          No {CONDITION_NAMES[condition]} prices were recorded in this time.
          {points && ' These are the Near Mint ones.'}
        </SectionNote>
      )}
      {points && <ValueChart label={label} points={points} />}
    </>
  );
}
