import type { CollectionTotals } from '@tcscan/contracts/collection';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { formatAmount, useMoney } from '@/lib/money';

interface GainProps {
  totals: CollectionTotals;
  /** Adds what was paid. */
  long?: boolean;
}

/** The value of copies against their purchase price. Nothing where none has both. */
export function Gain({ totals: { cost, gain }, long }: GainProps): ReactElement | null {
  const { currency } = useMoney();
  if (cost === 0 && gain === 0) return null;
  const amount = `${gain < 0 ? '−' : '+'}${formatAmount(Math.abs(gain), currency)}`;
  return (
    <Text
      variant="mono"
      tone={gain === 0 ? 'soft' : gain > 0 ? 'gain' : 'loss'}
      className={long ? undefined : 'text-xs'}
    >
      {long ? `${amount} on ${formatAmount(cost, currency)} paid` : amount}
    </Text>
  );
}
