import type { ReactElement } from 'react';
import type { DayPickerProps } from './DayPicker';

export function DayPicker({ label, value, onChange }: DayPickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-12 rounded-control border border-ink-soft bg-surface px-3 font-body text-[16px] text-ink scheme-light-dark"
    />
  );
}
