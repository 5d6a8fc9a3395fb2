import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon, Spinner, type Glyph } from './Icon';
import { useReducedMotion } from './reduced-motion';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'border-ink bg-ink', tone: 'inverse', guardsSpot: true },
  outline: { box: 'border-rule bg-surface', tone: 'ink', guardsSpot: false },
  ghost: { box: 'border-transparent', tone: 'ink', guardsSpot: false },
  danger: { box: 'border-danger', tone: 'danger', guardsSpot: true },
} as const;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: Glyph;
  variant?: keyof typeof VARIANTS;
  /** 44 high with smaller text, for headers and rows. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  loading,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { box, tone, guardsSpot } = VARIANTS[variant];
  const still = useReducedMotion();
  return (
    <Tappable
      guardsSpot={guardsSpot}
      aria-busy={loading}
      disabled={disabled || loading}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-control border py-1',
        compact ? 'px-3' : 'min-h-12 px-4',
        !still && 'active:scale-[0.97]',
        box,
        className,
      )}
      {...props}
    >
      {loading ? (
        <View aria-hidden>
          <Spinner tone={tone} />
        </View>
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} weight="bold" />
      )}
      <Text variant={compact ? 'name' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'ghost',
  className,
  ...props
}: Omit<ButtonProps, 'compact' | 'loading'> & { icon: Glyph }): ReactElement {
  const { box, tone, guardsSpot } = VARIANTS[variant];
  return (
    <Tappable
      guardsSpot={guardsSpot}
      aria-label={label}
      className={cn('items-center justify-center rounded-control border', box, className)}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Tappable>
  );
}
