import type { Icon } from '@phosphor-icons/react';
import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactElement } from 'react';

export const buttonStyles = cva(
  'inline-flex min-h-9 min-w-9 shrink-0 items-center justify-center gap-2 rounded-control border px-2.5 font-bold whitespace-nowrap focus-visible:outline-offset-1 disabled:opacity-50 motion-safe:enabled:active:scale-[0.97] pointer-coarse:min-h-11 pointer-coarse:min-w-11',
  {
    variants: {
      variant: {
        primary: 'border-ink bg-ink px-4 text-canvas enabled:hover:opacity-90',
        outline: 'bg-surface enabled:hover:bg-well',
        ghost: 'border-transparent enabled:hover:bg-overlay',
        danger: 'border-danger text-danger enabled:hover:bg-well',
      },
    },
    defaultVariants: { variant: 'outline' },
  },
);

interface ButtonProps extends ComponentProps<'button'>, VariantProps<typeof buttonStyles> {
  label: string;
  icon?: Icon;
  /** Shows the icon alone; the label becomes its name and tooltip. */
  iconOnly?: boolean;
}

export function Button({
  label,
  icon: Glyph,
  iconOnly,
  variant,
  className,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={buttonStyles({ variant, className })}
      {...(iconOnly && { 'aria-label': label, title: label })}
      {...props}
    >
      {Glyph && <Glyph size={16} weight="bold" aria-hidden />}
      {!iconOnly && label}
    </button>
  );
}
