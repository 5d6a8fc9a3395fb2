import { PushPinIcon } from '@phosphor-icons/react';
import type { Card } from '@tcscan/contracts/cards';
import { correctReportedScan, type AgentTicket } from '@tcscan/contracts/console';
import type { Seen } from '@tcscan/contracts/seen';
import { REPORT_NAMES, type TicketReport } from '@tcscan/contracts/ticket-reports';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { dollars } from '../../lib/format';
import { Button, buttonStyles } from '../../ui/Button';
import { CardArt, CardLine, CardName, Picture, Section, Tag } from '../../ui/parts';
import { UnitDrawing } from '../../ui/UnitDrawing';
import { CardPicker } from '../cards/CardPicker';
import { describePrice, describeSlab } from '../cards/describe-price';
import { PinDialog } from '../cards/PinDialog';
import { useTicketWrite } from './ticket-write';

interface ReportProps {
  ticket: AgentTicket;
  report: TicketReport;
}

function describeSeen({ number, language, edition, finish, slab }: Seen): string {
  const parts = [
    number,
    language?.toUpperCase(),
    edition && `${edition} edition`,
    finish,
    slab && describeSlab(slab),
  ];
  return parts.filter(Boolean).join(' · ') || 'Nothing for certain';
}

function Facts({ ticket, report: { price, seen } }: ReportProps): ReactElement {
  const now = ticket.currentPrices.find(({ condition }) => condition === price?.condition);
  const pinned = now?.source === 'support' ? ', set by support' : '';
  const facts = {
    'Price shown': price && describePrice(price),
    'Price now':
      price &&
      !price.copy?.slab &&
      describePrice(now ?? { condition: price.condition, market: null, date: null }) + pinned,
    'Scan read': seen && describeSeen(seen),
  };
  return (
    <dl className="grid grid-cols-[auto_1fr] gap-x-3 font-mono text-xs leading-5 empty:hidden">
      {Object.entries(facts).map(
        ([name, fact]) =>
          fact && (
            <div key={name} className="contents">
              <dt className="text-ink-soft">{name}</dt>
              <dd>{fact}</dd>
            </div>
          ),
      )}
    </dl>
  );
}

function Fixes({ ticket, report: { card, kind, price } }: ReportProps): ReactElement | null {
  const [pinning, setPinning] = useState(false);
  const others = ticket.openReports - (ticket.status === 'open' ? 1 : 0);
  if (!card) return null;
  return (
    <>
      {kind === 'wrong-price' && !price?.copy?.slab && (
        <Button icon={PushPinIcon} label="Pin a price" onClick={() => setPinning(true)} />
      )}
      <Link to={`/cards/${card.id}`} className={buttonStyles()}>
        {others > 0
          ? `Card page, with ${others} more ${others === 1 ? 'report' : 'reports'}`
          : 'Card page'}
      </Link>
      {pinning && (
        <PinDialog
          cardId={card.id}
          condition={price?.condition}
          onClose={() => setPinning(false)}
        />
      )}
    </>
  );
}

function ScannedPhoto({
  url,
  corners,
}: {
  url: string;
  corners: TicketReport['corners'];
}): ReactElement {
  return (
    <div className="relative flex w-44 shrink-0">
      <Picture url={url} label="The scanned photo" className="w-44" />
      {corners && (
        <UnitDrawing className="pointer-events-none absolute size-full">
          <polygon points={corners.join(' ')} className="stroke-gain stroke-2" />
        </UnitDrawing>
      )}
    </div>
  );
}

/** What the user saw, with the photo next to the candidates. */
export function ReportPanel({ ticket, report }: ReportProps): ReactElement {
  const { photoUrl, card, candidates, device, chosenCard, correctedCard } = report;
  const [searching, setSearching] = useState(false);
  const correct = useTicketWrite(correctReportedScan, { onSuccess: () => setSearching(false) });
  const correctTo = ({ id }: Card): void =>
    correct.mutate({ params: { id: ticket.id }, body: { cardId: id } });

  return (
    <section aria-label="Report" className="flex flex-col gap-3 rounded-card border bg-surface p-3">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <Tag>{REPORT_NAMES[report.kind]}</Tag>
        <p className="fact">{device && `App ${device.appVersion} on ${device.platform}`}</p>
      </div>
      {card && <CardLine card={card} />}
      <Facts ticket={ticket} report={report} />
      <div className="flex flex-wrap gap-2 empty:hidden">
        <Fixes ticket={ticket} report={report} />
        {ticket.correctable && (
          <Button label="Find the right card" onClick={() => setSearching(true)} />
        )}
      </div>
      {correctedCard && (
        <Section title="Corrected to">
          <CardLine card={correctedCard} />
        </Section>
      )}
      {chosenCard && (
        <Section title="The user chose instead">
          <Link to={`/cards/${chosenCard.id}`}>
            <CardLine card={chosenCard} />
          </Link>
        </Section>
      )}
      <div className="flex items-start gap-4 empty:hidden @max-lg:flex-col">
        {photoUrl && (
          <div className="shrink-0">
            <Section title="Their photo">
              <ScannedPhoto url={photoUrl} corners={report.corners} />
            </Section>
          </div>
        )}
        {candidates.length > 0 && (
          <div className="w-full min-w-0">
            <Section title="Candidates">
              <ul className="flex gap-3 overflow-x-auto pb-1">
                {candidates.map(({ card: offered, confidence, market }) => (
                  <li key={offered.id} className="flex w-30 shrink-0 flex-col gap-1.5">
                    {offered.imageUrl ? (
                      <Picture
                        url={offered.imageUrl}
                        label={`Picture of ${offered.name}`}
                        className="aspect-5/7 w-30 object-contain"
                      />
                    ) : (
                      <CardArt large card={offered} />
                    )}
                    <p className="flex justify-between font-mono text-xs">
                      <span className="text-ink-soft">{Math.floor(confidence * 100)}%</span>
                      {dollars(market)}
                    </p>
                    <CardName card={offered} />
                    {ticket.correctable && (
                      <Button
                        label="It's this one"
                        disabled={correct.isPending || offered.id === correctedCard?.id}
                        onClick={() => correctTo(offered)}
                      />
                    )}
                  </li>
                ))}
              </ul>
            </Section>
          </div>
        )}
      </div>
      {!ticket.correctable && report.kind === 'wrong-card' && (
        <p className="text-ink-soft">The user's history has no scan left to correct.</p>
      )}
      {searching && (
        <CardPicker
          start={(chosenCard ?? card ?? candidates[0]?.card)?.name ?? ''}
          onPick={correctTo}
          onClose={() => setSearching(false)}
        />
      )}
    </section>
  );
}
