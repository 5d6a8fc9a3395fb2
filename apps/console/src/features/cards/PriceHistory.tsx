import { CONDITIONS, type Condition, type PricePoint } from '@tcscan/contracts/cards';
import { useState, type ReactElement } from 'react';
import { day, dollars } from '../../lib/format';
import { Segments } from '../../ui/Segments';
import { Table } from '../../ui/Table';
import { UnitDrawing } from '../../ui/UnitDrawing';

interface Day {
  date: string;
  market: number;
  low: number | null;
}

/** From zero, so that a price that is a hundred times too high looks it. */
function Chart({ days }: { days: Day[] }): ReactElement | null {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last || first === last) return null;
  const highest = Math.max(...days.map(({ market }) => market));
  const span = Date.parse(last.date) - Date.parse(first.date);
  const points = days.map(({ date, market }) => [
    (Date.parse(date) - Date.parse(first.date)) / span,
    1 - market / (highest || 1),
  ]);
  return (
    <figure className="fact flex flex-col gap-1">
      {dollars(highest)}
      <UnitDrawing className="h-28 w-full overflow-visible border-y">
        <polyline points={points.join(' ')} className="stroke-ink stroke-[1.5]" />
      </UnitDrawing>
      <figcaption className="flex justify-between">
        <span>{day(first.date)}</span>
        <span>{day(last.date)}</span>
      </figcaption>
    </figure>
  );
}

export function PriceHistory({ history }: { history: PricePoint[] }): ReactElement {
  const known = CONDITIONS.filter((condition) =>
    history.some((point) => point.condition === condition),
  );
  const [chosen = known[0], setChosen] = useState<Condition>();
  if (!chosen) return <p className="text-ink-soft">No dated price was imported.</p>;
  const days = history.flatMap(({ condition, date, market, low }) =>
    condition === chosen && date && market !== null ? { date, market, low } : [],
  );
  return (
    <>
      {known.length > 1 && (
        <div className="self-start">
          <Segments
            label="Condition of the history"
            value={chosen}
            onChange={setChosen}
            options={known.map((value) => ({ value, label: value }))}
          />
        </div>
      )}
      <Chart days={days} />
      <details>
        <summary className="cursor-pointer py-2 font-bold">Day by day</summary>
        <div className="max-h-72 overflow-y-auto">
          <Table
            label="Prices, newest first"
            rows={days.toReversed()}
            columns={[
              { title: 'Day', cell: ({ date }) => day(date) },
              { title: 'Market', figure: true, cell: ({ market }) => dollars(market) },
              { title: 'Low', figure: true, cell: ({ low }) => dollars(low) },
            ]}
          />
        </div>
      </details>
    </>
  );
}
