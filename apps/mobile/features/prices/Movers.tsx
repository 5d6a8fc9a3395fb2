import { listMovers } from '@tcscan/contracts/catalog';
import type { Game } from '@tcscan/contracts/games';
import { useState, type ReactElement } from 'react';
import { Button, QueryView, Section, Segmented, Text } from '@/components/ui';
import { ListedCardRow } from '@/features/search/CardList';
import { useApiQuery } from '@/lib/api';

const SHOWN_AT_FIRST = 4;
const DIRECTIONS = [
  { value: 'up', label: 'Rising' },
  { value: 'down', label: 'Falling' },
] as const;

export function Movers({ game }: { game: Game | undefined }): ReactElement {
  const [direction, setDirection] = useState<'up' | 'down'>('up');
  const [expanded, setExpanded] = useState(false);
  const movers = useApiQuery(listMovers, { query: { game, direction } });
  const chooser = (
    <Segmented
      label="Direction"
      className="w-44"
      options={DIRECTIONS}
      value={direction}
      onChange={setDirection}
    />
  );
  return (
    <Section title="30-day movers" className="pb-3" action={chooser}>
      <QueryView query={movers}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <Text variant="small" tone="soft" className="pb-3">
                Nothing has {direction === 'up' ? 'risen' : 'fallen'} much. Movers need 30 days of
                prices.
              </Text>
            )}
            {items.slice(0, expanded ? undefined : SHOWN_AT_FIRST).map((listed) => (
              <ListedCardRow key={listed.id} listed={listed} />
            ))}
            {items.length > SHOWN_AT_FIRST && (
              <Button
                compact
                label={expanded ? 'Show fewer' : `Show all ${items.length}`}
                variant="ghost"
                onPress={() => setExpanded(!expanded)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
