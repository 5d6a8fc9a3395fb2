import { clsx } from 'clsx';
import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';

interface Labelled {
  label: string;
  hideLabel?: boolean;
  error?: string;
}

const CONTROL =
  'min-h-9 w-full rounded-control border border-ink-soft bg-surface px-2.5 py-1.5 placeholder:text-ink-soft aria-invalid:border-danger pointer-coarse:min-h-11 pointer-coarse:text-base';

export function Problem({ id, children }: { id?: string; children?: ReactNode }): ReactNode {
  return (
    children && (
      <p id={id} role="alert" className="text-danger">
        {children}
      </p>
    )
  );
}

function field<Tag extends 'input' | 'textarea' | 'select'>(tag: Tag) {
  return function Field(props: Labelled & ComponentProps<Tag>): ReactElement {
    const { label, hideLabel, error, className, ...control } = props as Labelled &
      ComponentProps<'input'>;
    const Control = tag as 'input';
    const id = useId();
    return (
      <div className="relative flex min-w-0 flex-col gap-1.5">
        <label htmlFor={id} className={hideLabel ? 'sr-only' : 'font-bold'}>
          {label}
        </label>
        <Control
          id={id}
          aria-invalid={Boolean(error)}
          aria-describedby={error && `${id}-error`}
          className={clsx(CONTROL, className)}
          {...control}
        />
        <Problem id={`${id}-error`}>{error}</Problem>
      </div>
    );
  };
}

export const TextField = field('input');
export const TextArea = field('textarea');
export const Select = field('select');

export function Checkbox({ children, ...input }: ComponentProps<'input'>): ReactElement {
  return (
    <label className="relative flex min-h-9 min-w-6 cursor-pointer items-center gap-2.5 pointer-coarse:min-h-11 pointer-coarse:min-w-11">
      <input type="checkbox" className="size-4.5 shrink-0 accent-ink" {...input} />
      {children}
    </label>
  );
}
