import type { Card } from '@tcscan/contracts/cards';
import { correctReportedScan, type AgentTicket } from '@tcscan/contracts/console';
import { REPORT_NAMES, type ShownPrice, type TicketReport } from '@tcscan/contracts/tickets';
import { useState, type ReactElement } from 'react';
import { day, dollars } from '../../lib/format';
import { Button } from '../../ui/Button';
import { CardArt, CardLine, CardName, Picture, Section, Tag } from '../../ui/parts';
import { CardPicker } from './CardPicker';
import { useTicketWrite } from './ticket-write';

const describePrice = ({ condition, market, date }: ShownPrice): string =>
  `${condition} ${market === null ? 'no price' : dollars(market)}${date ? `, ${day(date)}` : ''}`;

function Prices({ ticket, shown }: { ticket: AgentTicket; shown: ShownPrice }): ReactElement {
  const now = ticket.currentPrices.find(({ condition }) => condition === shown.condition);
  return (
    <dl className="grid shrink-0 grid-cols-[auto_auto] gap-x-3 font-mono text-xs leading-5">
      <dt className="text-ink-soft">Price shown</dt>
      <dd className="font-semibold">{describePrice(shown)}</dd>
      <dt className="text-ink-soft">Price now</dt>
      <dd>{describePrice(now ?? { ...shown, market: null, date: null })}</dd>
    </dl>
  );
}

interface ReportPanelProps {
  ticket: AgentTicket;
  report: TicketReport;
}

/** What the user saw, with the photo next to the candidates. */
export function ReportPanel({ ticket, report }: ReportPanelProps): ReactElement {
  const { photoUrl, card, price, candidates, device, correctedCard } = report;
  const [searching, setSearching] = useState(false);
  const correct = useTicketWrite(correctReportedScan, { onSuccess: () => setSearching(false) });
  const correctTo = ({ id }: Card): void =>
    correct.mutate({ params: { id: ticket.id }, body: { cardId: id } });

  return (
    <section aria-label="Report" className="flex flex-col gap-4 border-b bg-surface p-4">
      <div className="flex flex-wrap items-center gap-3">
        <Tag>{REPORT_NAMES[report.kind]}</Tag>
        <p className="fact grow">{device && `App ${device.appVersion} on ${device.platform}`}</p>
        {ticket.correctable && (
          <Button label="Find the right card" onClick={() => setSearching(true)} />
        )}
      </div>
      {card && (
        <div className="flex flex-wrap items-center gap-x-6 gap-y-2">
          <div className="grow basis-48">
            <CardLine card={card} />
          </div>
          {price && <Prices ticket={ticket} shown={price} />}
        </div>
      )}
      {(photoUrl || candidates.length > 0) && (
        <div className="flex items-start gap-4 @max-lg:flex-col">
          {photoUrl && (
            <div className="shrink-0">
              <Section title="Their photo">
                <Picture
                  url={photoUrl}
                  label="The scanned photo"
                  className="h-64 w-48 object-contain"
                />
              </Section>
            </div>
          )}
          {candidates.length > 0 && (
            <div className="w-full min-w-0">
              <Section title="Candidates">
                <ul className="flex gap-3 overflow-x-auto pb-1">
                  {candidates.map(({ card: offered, confidence, market }) => (
                    <li key={offered.id} className="flex w-34 shrink-0 flex-col gap-1.5">
                      {offered.imageUrl ? (
                        <Picture
                          url={offered.imageUrl}
                          label={`Picture of ${offered.name}`}
                          className="aspect-5/7 w-full object-contain"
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
      )}
      {correctedCard && (
        <Section title="Corrected to">
          <CardLine card={correctedCard} />
        </Section>
      )}
      {!ticket.correctable && report.kind === 'wrong-card' && (
        <p className="text-ink-soft">The user's history has no scan left to correct.</p>
      )}
      {searching && (
        <CardPicker
          start={card?.name ?? candidates[0]?.card.name ?? ''}
          onPick={correctTo}
          onClose={() => setSearching(false)}
        />
      )}
    </section>
  );
}
