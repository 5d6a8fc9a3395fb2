import type { ReactElement } from 'react';

interface SegmentsProps<Value> {
  label: string;
  value: Value;
  options: { value: Value; label: string; count?: number }[];
  onChange: (value: Value) => void;
}

const COMPACT = new Intl.NumberFormat('en', { notation: 'compact' });

export function Segments<Value>({
  label,
  value,
  options,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <div role="group" aria-label={label} className="flex rounded-control border bg-surface p-0.5">
      {options.map((option) => (
        <button
          key={option.label}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
          className="min-h-8 grow rounded-control px-1.5 whitespace-nowrap text-ink-soft hover:text-ink aria-pressed:bg-overlay aria-pressed:font-bold aria-pressed:text-ink pointer-coarse:min-h-11"
        >
          {option.label}{' '}
          {option.count !== undefined && (
            <span className="font-mono text-xs font-normal">{COMPACT.format(option.count)}</span>
          )}
        </button>
      ))}
    </div>
  );
}
