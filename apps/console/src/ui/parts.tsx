import { CardsIcon } from '@phosphor-icons/react';
import type { Card } from '@tcscan/contracts/cards';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

export function Tag({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <span
      className={clsx(
        'rounded-control border px-1.5 font-mono text-xs whitespace-nowrap uppercase',
        className ?? 'text-ink-soft',
      )}
    >
      {children}
    </span>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title} className="flex min-w-0 flex-col gap-2">
      <h2 className="label">{title}</h2>
      {children}
    </section>
  );
}

/** A user's photo, which opens at full size in a new tab. */
export function Picture({
  url,
  label,
  className = 'size-28 object-cover',
}: {
  url: string;
  label: string;
  className?: string;
}): ReactElement {
  return (
    <a href={url} target="_blank" rel="noreferrer" className="shrink-0 cursor-zoom-in">
      <img src={url} alt={label} className={clsx('rounded-control border bg-well', className)} />
    </a>
  );
}

export function CardArt({ card, large }: { card: Card; large?: boolean }): ReactElement {
  const box = clsx('aspect-5/7 shrink-0 rounded-control bg-well', large ? 'w-full' : 'w-11');
  if (card.imageUrl) {
    return (
      <img
        src={`${card.imageUrl}?size=thumb`}
        alt=""
        loading="lazy"
        className={clsx(box, 'object-contain')}
      />
    );
  }
  return (
    <span className={clsx(box, 'grid place-items-center text-ink-soft')}>
      <CardsIcon size={20} aria-label="No picture" role="img" />
    </span>
  );
}

export function CardName({ card }: { card: Card }): ReactElement {
  const lines = [
    [card.setName || card.setCode, card.number && `#${card.number}`],
    [card.variant, card.artNote, card.language !== 'en' && card.language.toUpperCase()],
  ];
  return (
    <span className="flex min-w-0 grow flex-col text-left wrap-anywhere">
      <span className="font-bold">{card.name}</span>
      {lines.map((facts, line) => (
        <span key={line} className="text-xs text-ink-soft">
          {facts.filter(Boolean).join(' · ')}
        </span>
      ))}
    </span>
  );
}

export function CardLine({ card, children }: { card: Card; children?: ReactNode }): ReactElement {
  return (
    <span className="flex w-full items-center gap-3">
      <CardArt card={card} />
      <CardName card={card} />
      {children}
    </span>
  );
}

/** A row of named figures. */
export function Figures({ figures }: { figures: Record<string, string> }): ReactElement {
  return (
    <dl className="flex flex-wrap gap-px overflow-hidden rounded-card border bg-rule">
      {Object.entries(figures).map(([name, figure]) => (
        <div
          key={name}
          className="flex flex-1 basis-40 flex-col justify-between gap-2 bg-surface p-4"
        >
          <dt className="label">{name}</dt>
          <dd className="font-mono text-xl font-semibold tracking-tight">{figure}</dd>
        </div>
      ))}
    </dl>
  );
}
