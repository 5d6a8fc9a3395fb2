import { MARK } from '@tcscan/theme/mark';
import type { ReactElement } from 'react';

export function Mark({ className }: { className: string }): ReactElement {
  return (
    <svg viewBox="0 0 48 48" className={className} aria-hidden>
      <path d={MARK.card} className="fill-ink" fillRule="evenodd" />
      <path d={MARK.corners} className="fill-none stroke-ink" strokeWidth={MARK.cornerWidth} />
    </svg>
  );
}
