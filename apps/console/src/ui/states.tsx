import { EraserIcon, WarningIcon, type Icon } from '@phosphor-icons/react';
import type { UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@tcscan/contracts/client';
import type { ReactElement, ReactNode } from 'react';
import { messageOf, type Pages } from '../lib/api';
import { Button } from './Button';

interface EmptyProps {
  icon: Icon;
  title: string;
  message: string;
  children?: ReactNode;
}

export function Empty({ icon: Glyph, title, message, children }: EmptyProps): ReactElement {
  return (
    <div className="m-auto flex max-w-xs flex-col items-center gap-2 px-4 py-12 text-center">
      <span className="mb-2 grid size-16 place-items-center rounded-card border bg-well text-ink-soft">
        <Glyph size={28} aria-hidden />
      </span>
      <h2 className="text-lg font-bold">{title}</h2>
      <p className="mb-2 text-ink-soft">{message}</p>
      {children}
    </div>
  );
}

/** Something to know before acting. */
export function Notice({ children }: { children: ReactNode }): ReactElement {
  return (
    <div role="alert" className="flex items-center gap-3 rounded-control border border-loss p-2.5">
      <WarningIcon size={18} weight="bold" className="shrink-0 text-loss" aria-hidden />
      {children}
    </div>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Why the server may no longer have it. */
  gone?: string;
  children: (data: Data) => ReactNode;
}

export const isGone = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'not_found';

/** A query's data, or its loading or failed state. */
export function Loaded<Data>({ query, gone, children }: LoadedProps<Data>): ReactNode {
  if (isGone(query.error)) {
    return <Empty icon={EraserIcon} title="It is gone" message={gone ?? messageOf(query.error)} />;
  }
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <Empty icon={WarningIcon} title="That didn't load" message={messageOf(query.error)}>
        <Button label="Retry" onClick={() => query.refetch()} />
      </Empty>
    );
  }
  return (
    <div role="progressbar" aria-label="Loading" className="flex grow flex-col gap-4 p-4">
      {[1, 2, 3].map((row) => (
        <div key={row} className="h-14 rounded-control bg-well motion-safe:animate-pulse" />
      ))}
    </div>
  );
}

interface PagedProps<Item> {
  query: Pages<Item>;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function Paged<Item>({ query, empty, children }: PagedProps<Item>): ReactElement {
  return (
    <>
      <Loaded query={query}>{(items) => (items.length > 0 ? children(items) : empty)}</Loaded>
      {query.hasNextPage && (
        <Button
          label="Show more"
          className="m-4"
          disabled={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
