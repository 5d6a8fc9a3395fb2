import type { ReactElement, ReactNode } from 'react';

interface UnitDrawingProps {
  className: string;
  children: ReactNode;
}

/** Stretches shapes whose coordinates run from 0 to 1 over its box. Their strokes keep their width. */
export function UnitDrawing({ className, children }: UnitDrawingProps): ReactElement {
  return (
    <svg
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      aria-hidden
      className={`fill-none *:[vector-effect:non-scaling-stroke] ${className}`}
    >
      {children}
    </svg>
  );
}
