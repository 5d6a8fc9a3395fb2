import { CardsIcon } from '@phosphor-icons/react';
import type { Card } from '@tcscan/contracts/cards';
import { getConsoleCard, listReportedCards } from '@tcscan/contracts/console-cards';
import { useState, type ReactElement } from 'react';
import { NavLink, useParams } from 'react-router';
import { usePages, useRead } from '../../lib/api';
import { QueueLayout } from '../../ui/layouts';
import { CardLine } from '../../ui/parts';
import { Empty, Loaded, Paged } from '../../ui/states';
import { CardSearchField, FoundCards } from './CardSearch';
import { CardView } from './CardView';

function CardRow({ card, figure }: { card: Card; figure: string }): ReactElement {
  return (
    <NavLink
      to={`/cards/${card.id}`}
      className="border-b border-l-2 border-l-transparent py-2 pr-4 pl-3.5 hover:bg-surface aria-[current=page]:border-l-ink aria-[current=page]:bg-well"
    >
      <CardLine card={card}>
        <span className="shrink-0 font-mono text-xs">{figure}</span>
      </CardLine>
    </NavLink>
  );
}

function Found({ q }: { q: string }): ReactElement {
  return (
    <FoundCards q={q}>
      {(card, value) => <CardRow key={card.id} card={card} figure={value} />}
    </FoundCards>
  );
}

function Reported(): ReactElement {
  const empty = (
    <Empty
      icon={CardsIcon}
      title="No open reports"
      message="Reported cards gather here. Search to find any other."
    />
  );
  return (
    <Paged query={usePages(listReportedCards)} empty={empty}>
      {(reported) =>
        reported.map(({ card, wrongCard, wrongPrice }) => {
          const total = wrongCard + wrongPrice;
          return (
            <CardRow
              key={card.id}
              card={card}
              figure={`${total} ${total === 1 ? 'report' : 'reports'}`}
            />
          );
        })
      }
    </Paged>
  );
}

function ChosenCard({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useRead(getConsoleCard, { params: { id } })}>
      {(page) => <CardView page={page} />}
    </Loaded>
  );
}

export function CardsPage(): ReactElement {
  const { id } = useParams();
  const [typed, setTyped] = useState('');
  const q = typed.trim();
  return (
    <QueueLayout
      title="Cards"
      chosen={Boolean(id)}
      filters={<CardSearchField label="Search the catalog" value={typed} onChange={setTyped} />}
      queue={q ? <Found q={q} /> : <Reported />}
    >
      {id ? (
        <ChosenCard key={id} id={id} />
      ) : (
        <Empty
          icon={CardsIcon}
          title="Choose a card"
          message="See where its prices come from, fix them, and answer its reports together."
        />
      )}
    </QueueLayout>
  );
}
