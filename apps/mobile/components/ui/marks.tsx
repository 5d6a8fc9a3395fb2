import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text, type Tone } from './Text';

/** A change smaller than this many percent is shown without colour. */
const FLAT_WITHIN = 5;

export function PriceChange({
  percent,
  suffix,
}: {
  percent: number | null | undefined;
  suffix?: string;
}): ReactElement | null {
  if (percent == null) return null;
  const size = Math.abs(percent);
  const amount = `${size.toFixed(size < 10 ? 1 : 0)}%${suffix ? ` ${suffix}` : ''}`;
  const [arrow, word] = percent < 0 ? ['▼', 'Down'] : ['▲', 'Up'];
  return (
    <Text
      variant="mono"
      tone={size < FLAT_WITHIN ? 'soft' : percent > 0 ? 'gain' : 'loss'}
      className="text-xs"
      role="img"
      aria-label={percent === 0 ? 'Unchanged' : `${word} ${amount}`}
    >
      {percent === 0 ? amount : `${arrow} ${amount}`}
    </Text>
  );
}

/** A boxed word, such as "Sample" or "Estimated". */
export function Tag({ label, tone = 'soft' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className="rounded-control border border-rule bg-well px-1.5">
      <Text variant="label" tone={tone} className="leading-[18px]">
        {label}
      </Text>
    </View>
  );
}

/** A count of things that wait for the user. Nothing at zero. */
export function Badge({
  count,
  className,
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View className={cn('min-w-4.5 items-center rounded-control bg-ink px-1', className)}>
      <Text variant="price" tone="inverse" className="text-xs" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
