import type { Condition } from '@tcscan/contracts/cards';
import {
  removeCardSale,
  unpinPrice,
  type ConsoleCard,
  type Origin,
  type Sale,
  type SourcedPrice,
} from '@tcscan/contracts/console-cards';
import { useState, type ReactElement } from 'react';
import { useWrite } from '../../lib/api';
import { day, dayAndTime, dollars } from '../../lib/format';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/parts';
import { Table } from '../../ui/Table';
import { PinDialog } from './PinDialog';

const SALES_AT_FIRST = 10;

function OriginLine({ origin }: { origin: Origin }): ReactElement {
  return (
    <span className="block min-w-40 text-xs text-ink-soft wrap-anywhere">
      {origin ? (
        <>
          <span className="font-mono text-ink">{origin.file}</span>, {origin.kind} of{' '}
          {dayAndTime(origin.at)}
        </>
      ) : (
        'No file on record'
      )}
    </span>
  );
}

function Source({ imported, pin, estimate }: SourcedPrice): ReactElement {
  return (
    <div className="flex flex-col items-start gap-1">
      {pin && (
        <p className="wrap-anywhere">
          <Tag className="border-gain text-gain">Pinned</Tag> {day(pin.on)}
          {pin.until && ` until ${dayAndTime(pin.until)}`}: {pin.reason}
        </p>
      )}
      {imported && (
        <p>
          Imported {dollars(imported.market)}
          {imported.low !== null && `, low ${dollars(imported.low)}`},{' '}
          {imported.date ? day(imported.date) : `undated, on ${day(imported.importedOn)}`}
          <OriginLine origin={imported.origin} />
        </p>
      )}
      {estimate !== null && <p className="text-ink-soft">Estimated from the Near Mint price</p>}
    </div>
  );
}

export function CardPrices({ card, prices }: ConsoleCard): ReactElement {
  const [pinning, setPinning] = useState<Condition>();
  const unpin = useWrite(unpinPrice);
  const lift = ({ condition, imported }: SourcedPrice): unknown =>
    confirm(`Go back to the imported ${condition} price (${dollars(imported?.market ?? null)})?`) &&
    unpin.mutate({ params: { id: card.id }, query: { condition } });
  return (
    <>
      <ul className="border-t">
        {prices.map((price) => (
          <li
            key={price.condition}
            className="flex flex-wrap items-center gap-x-4 gap-y-1 border-b py-2"
          >
            <span className="label w-8">{price.condition}</span>
            <span className="w-24 font-mono text-[15px] font-semibold @max-lg:grow">
              {dollars(price.pin?.market ?? price.imported?.market ?? price.estimate)}
            </span>
            <div className="min-w-0 flex-1 @max-lg:order-last @max-lg:basis-full">
              <Source {...price} />
            </div>
            {price.pin && (
              <Button
                label="Unpin"
                aria-label={`Unpin ${price.condition}`}
                onClick={() => lift(price)}
              />
            )}
            <Button
              label="Pin"
              aria-label={`Pin ${price.condition}`}
              onClick={() => setPinning(price.condition)}
            />
          </li>
        ))}
      </ul>
      {pinning && (
        <PinDialog cardId={card.id} condition={pinning} onClose={() => setPinning(undefined)} />
      )}
    </>
  );
}

export function CardSales({ card, sales }: ConsoleCard): ReactElement {
  const [all, setAll] = useState(false);
  const remove = useWrite(removeCardSale);
  const name = (sale: Sale): string =>
    `${sale.company} ${sale.grade} sale of ${dollars(sale.soldPrice)}`;
  if (sales.length === 0) return <p className="text-ink-soft">None.</p>;
  return (
    <>
      <Table
        label="Sales, newest first"
        rows={all ? sales : sales.slice(0, SALES_AT_FIRST)}
        columns={[
          {
            title: 'Sold',
            cell: ({ soldAt }) => <time className="fact whitespace-nowrap">{day(soldAt)}</time>,
          },
          {
            title: 'Slab',
            cell: (sale) =>
              `${sale.company}\u00a0${sale.grade}${sale.variantUnknown ? ', variant unknown' : ''}`,
          },
          { title: 'Price', figure: true, cell: ({ soldPrice }) => dollars(soldPrice) },
          { title: 'From', cell: ({ origin }) => <OriginLine origin={origin} /> },
          {
            title: 'Wrong?',
            figure: true,
            cell: (sale) => (
              <Button
                label="Remove"
                className="font-sans"
                aria-label={`Remove the ${name(sale)}`}
                onClick={() =>
                  confirm(`Remove the ${name(sale)}? Imports will not bring it back.`) &&
                  remove.mutate({ params: { id: card.id, saleId: sale.id } })
                }
              />
            ),
          },
        ]}
      />
      {!all && sales.length > SALES_AT_FIRST && (
        <Button
          label={`Show all ${sales.length}`}
          className="self-start"
          onClick={() => setAll(true)}
        />
      )}
    </>
  );
}
