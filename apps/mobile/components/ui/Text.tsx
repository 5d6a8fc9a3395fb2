import { cva, type VariantProps } from 'class-variance-authority';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '@/lib/cn';

const styles = cva('text-ink', {
  variants: {
    variant: {
      title: 'font-strong text-2xl',
      heading: 'font-strong text-lg',
      body: 'font-body text-base',
      strong: 'font-strong text-base',
      name: 'font-strong text-sm',
      small: 'font-body text-sm',
      caption: 'font-body text-xs text-ink-soft',
      label: 'font-mono text-xs uppercase tracking-wide text-ink-soft',
      mono: 'font-mono text-[13px] leading-[18px]',
      price: 'font-mono-strong text-sm',
      figure: 'font-mono-strong text-3xl tracking-tight',
    },
    tone: {
      ink: 'text-ink',
      soft: 'text-ink-soft',
      gain: 'text-gain',
      loss: 'text-loss',
      danger: 'text-danger',
      inverse: 'text-canvas',
    },
  },
  defaultVariants: { variant: 'body' },
});

export type TextProps = NativeTextProps & VariantProps<typeof styles>;
export type Tone = NonNullable<TextProps['tone']>;

export const Text = memo(function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(styles({ variant, tone }), className)}
      {...props}
    />
  );
});
