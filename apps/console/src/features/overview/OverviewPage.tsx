import { GAME_NAMES } from '@tcscan/contracts/games';
import {
  getOverview,
  OVERVIEW_DAYS,
  type GameHealth,
  type Overview,
} from '@tcscan/contracts/overview';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../../lib/api';
import { dayAndTime, lengthOfTime, since } from '../../lib/format';
import { Page } from '../../ui/layouts';
import { CardLine, Figures, Section, Tag } from '../../ui/parts';
import { Loaded, Notice } from '../../ui/states';
import { Table } from '../../ui/Table';

const REFRESH_MS = 30_000;

function figuresOf(overview: Overview): Record<string, string> {
  const { open, unassigned, longestWaitSince, medianFirstReplySeconds: median, helped } = overview;
  return {
    'Open tickets': open.toLocaleString(),
    'Of those unassigned': unassigned.toLocaleString(),
    'Longest wait': longestWaitSince ? since(longestWaitSince) : '—',
    [`Median first reply, ${OVERVIEW_DAYS} d`]: median === null ? '—' : lengthOfTime(median),
    [`Said it helped, ${OVERVIEW_DAYS} d`]:
      helped.yes + helped.no > 0 ? `${helped.yes} of ${helped.yes + helped.no}` : '—',
  };
}

function SyncState({ state, lastSuccessAt, failure }: Overview['sync']): ReactElement {
  const last = lastSuccessAt
    ? `It last succeeded on ${dayAndTime(lastSuccessAt)}.`
    : 'It has not succeeded yet.';
  if (state === 'failed' || state === 'stale') {
    return (
      <Notice>
        <p className="wrap-anywhere">
          <strong>The daily sync {state === 'failed' ? 'failed' : 'is stale'}.</strong> {failure}{' '}
          {last} Users may be seeing old prices, so tell whoever runs the server.
        </p>
      </Notice>
    );
  }
  return (
    <p className="text-ink-soft">
      {state === 'off'
        ? 'No daily sync is set up. Prices change only when files are imported.'
        : `The daily sync is on. ${last}`}
    </p>
  );
}

function PriceAge({ newestPrice, stale, printings }: GameHealth): ReactElement {
  if (!newestPrice)
    return <span className="text-ink-soft">{printings ? 'No dated price' : '—'}</span>;
  const days = differenceInCalendarDays(new Date(), parseISO(newestPrice));
  return (
    <span title={newestPrice} className="inline-flex items-center gap-2 whitespace-nowrap">
      {stale && <Tag className="border-loss text-loss">Stale</Tag>}
      {days <= 0 ? 'Today' : days === 1 ? '1 day' : `${days} days`}
    </span>
  );
}

function MostReported({ mostReported }: Overview): ReactElement {
  if (mostReported.length === 0) return <p className="text-ink-soft">No card was reported.</p>;
  return (
    <Table
      label="Reports by card"
      rows={mostReported}
      columns={[
        {
          title: 'Card',
          cell: ({ card }) => (
            <Link to={`/cards/${card.id}`}>
              <CardLine card={card} />
            </Link>
          ),
        },
        { title: 'Wrong card', figure: true, cell: (row) => row.wrongCard },
        { title: 'Wrong price', figure: true, cell: (row) => row.wrongPrice },
      ]}
    />
  );
}

export function OverviewPage(): ReactElement {
  return (
    <Page title="Overview">
      <Loaded query={useRead(getOverview, {}, { refetchInterval: REFRESH_MS })}>
        {(overview) => (
          <>
            <Figures figures={figuresOf(overview)} />
            <SyncState {...overview.sync} />
            <Section title={`Most reported cards, ${OVERVIEW_DAYS} days`}>
              <MostReported {...overview} />
            </Section>
            <Section title="Catalog">
              <Table
                label="Catalog by game"
                rows={overview.games}
                columns={[
                  { title: 'Game', cell: ({ game }) => GAME_NAMES[game] },
                  { title: 'Printings', figure: true, cell: (g) => g.printings.toLocaleString() },
                  {
                    title: 'No picture',
                    figure: true,
                    cell: (game) => game.missingPictures.toLocaleString(),
                  },
                  { title: 'Price age', figure: true, cell: (game) => <PriceAge {...game} /> },
                ]}
              />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
