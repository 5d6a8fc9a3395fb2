import { ImageIcon } from '@phosphor-icons/react';
import type { Card } from '@tcscan/contracts/cards';
import { replaceCardPicture, type ConsoleCard } from '@tcscan/contracts/console-cards';
import { GAME_NAMES } from '@tcscan/contracts/games';
import { useState, type ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { messageOf, useWrite } from '../../lib/api';
import { Button, buttonStyles } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Problem } from '../../ui/fields';
import { FileButton } from '../../ui/FileButton';
import { BackLink } from '../../ui/layouts';
import { CardArt, CardName, Picture, Section } from '../../ui/parts';
import { AuditLine } from '../audit/AuditPage';
import { CardPrices, CardSales } from './CardPrices';
import { OpenReports } from './OpenReports';
import { PriceHistory } from './PriceHistory';

/** The old picture is deleted, so both are shown before it goes. */
function ReplacePicture({ card }: { card: Card }): ReactElement {
  const [chosen, setChosen] = useState<{ photo: File; url: string }>();
  const replace = useWrite(replaceCardPicture, { quiet: true, onSuccess: dismiss });

  function dismiss(): void {
    if (chosen) URL.revokeObjectURL(chosen.url);
    setChosen(undefined);
    replace.reset();
  }

  return (
    <>
      <FileButton
        icon={ImageIcon}
        label="Replace picture"
        onChoose={([photo]) => setChosen(photo && { photo, url: URL.createObjectURL(photo) })}
      />
      {chosen && (
        <Dialog title="Replace the picture" onClose={dismiss}>
          <div className="grid grid-cols-2 gap-4">
            <Section title="Now">
              <CardArt large card={card} />
            </Section>
            <Section title="New">
              <img
                src={chosen.url}
                alt="The new picture"
                className="aspect-5/7 w-full rounded-control bg-well object-contain"
              />
            </Section>
          </div>
          <p className="text-ink-soft">
            Scans are matched against it, so it should show the card upright and cut to its edges.
            It holds for every variant, and imports leave it alone.
          </p>
          <Problem>{replace.error && messageOf(replace.error)}</Problem>
          <Button
            variant="primary"
            label="Replace"
            className="self-end"
            disabled={replace.isPending}
            onClick={() =>
              replace.mutate({ params: { id: card.id }, body: { photo: chosen.photo } })
            }
          />
        </Dialog>
      )}
    </>
  );
}

export function CardView({ page }: { page: ConsoleCard }): ReactElement {
  const { search } = useLocation();
  const { card, otherVariants, events } = page;
  return (
    <article
      aria-label={card.name}
      className="flex min-w-0 grow flex-col gap-6 overflow-y-auto p-4 *:shrink-0"
    >
      <header className="flex items-start gap-4">
        <BackLink to="/cards" label="Back to the cards" />
        <div className="w-20 shrink-0">
          {card.imageUrl ? (
            <Picture
              url={card.imageUrl}
              label={`Picture of ${card.name}`}
              className="aspect-5/7 w-20 object-contain"
            />
          ) : (
            <CardArt large card={card} />
          )}
        </div>
        <div className="flex min-w-0 grow flex-col gap-1 text-lg">
          <p className="label">{GAME_NAMES[card.game]}</p>
          <CardName card={card} />
          <div className="mt-1 flex flex-wrap gap-2 text-sm">
            <ReplacePicture card={card} />
            {otherVariants.map(({ id, variant }) => (
              <Link key={id} to={{ pathname: `/cards/${id}`, search }} className={buttonStyles()}>
                See {variant}
              </Link>
            ))}
          </div>
        </div>
      </header>
      <Section title="Prices that users see">
        <CardPrices {...page} />
      </Section>
      <Section title="Open reports">
        <OpenReports {...page} />
      </Section>
      <Section title="Imported history">
        <PriceHistory history={page.history} />
      </Section>
      <Section title="Graded sales">
        <CardSales {...page} />
      </Section>
      {events.length > 0 && (
        <Section title="Changes by support">
          <ol className="border-t *:px-0">
            {events.toReversed().map((entry) => (
              <AuditLine key={entry.id} entry={entry} />
            ))}
          </ol>
        </Section>
      )}
    </article>
  );
}
