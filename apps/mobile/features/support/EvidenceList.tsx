import { CONDITION_NAMES } from '@tcscan/contracts/cards';
import type { ShownPrice, TicketReport } from '@tcscan/contracts/ticket-reports';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '@/components/ui';
import { CardArt } from '@/features/cards/CardArt';
import { joinFacts, placeOf } from '@/features/cards/describe';
import { cn } from '@/lib/cn';
import { formatDate } from '@/lib/format';
import { formatAmount } from '@/lib/money';
import { Picture } from './Pictures';
import type { Evidence, ReportPart } from './report';

export function evidenceOf({
  card,
  price,
  photoUrl,
  candidates,
  seen,
  device,
}: TicketReport): Evidence {
  return {
    card: card ? { card, price } : undefined,
    photo: photoUrl ? { url: photoUrl } : undefined,
    candidates:
      candidates.length > 0 || seen
        ? { cards: candidates.map((offered) => offered.card), seen }
        : undefined,
    device: device ?? undefined,
  };
}

interface EvidenceRow {
  part: ReportPart;
  title: string;
  detail: string;
  picture: ReactElement;
}

/** As it stood on screen, whatever the rate is today. */
function describePrice({ condition, market, converted, estimated, copy }: ShownPrice): string {
  const state = copy?.slab
    ? [copy.slab.company ?? 'Slab', copy.slab.grade].join(' ')
    : CONDITION_NAMES[condition];
  if (market === null) return `${state}, no price`;
  const amount = formatAmount(converted?.amount ?? market, converted?.currency ?? 'USD');
  return `${state} ${amount}${estimated ? ', estimated' : ''}`;
}

function linesOf({ card, photo, candidates, device }: Evidence): EvidenceRow[] {
  const price = card?.price;
  const lines: (EvidenceRow | undefined)[] = [
    photo && {
      part: 'photo',
      title: 'Your photo',
      detail: 'As the scanner saw it',
      picture: <Picture uri={photo.url} label="Your photo" width={44} />,
    },
    card && {
      part: 'card',
      title: price ? 'Card and price shown' : 'Card shown',
      detail: joinFacts(
        card.card.name,
        price && describePrice(price),
        price?.date && formatDate(price.date),
      ),
      picture: <CardArt card={card.card} />,
    },
    candidates && {
      part: 'candidates',
      title: 'Possible matches',
      detail:
        joinFacts(
          candidates.seen?.number && `Read as ${candidates.seen.number}`,
          candidates.cards.map((match) => `${match.name} (${placeOf(match)})`).join(', '),
        ) || 'What the scanner read and considered',
      picture: <Icon icon={CardsIcon} tone="soft" />,
    },
    device && {
      part: 'device',
      title: 'App version',
      detail: `${device.appVersion} on ${device.platform}`,
      picture: <Icon icon={DeviceMobileIcon} tone="soft" />,
    },
  ];
  return lines.filter((line) => line !== undefined);
}

interface EvidenceListProps {
  evidence: Evidence;
  leftOut?: ReportPart[];
  /** Lets each part be taken off and put back. */
  onLeftOut?: (leftOut: ReportPart[]) => void;
}

export function EvidenceList({
  evidence,
  leftOut = [],
  onLeftOut,
}: EvidenceListProps): ReactElement {
  const lines = linesOf(evidence);
  return (
    <View role="list" aria-label="Attached" className="rounded-card border border-rule bg-surface">
      {lines.map(({ part, title, detail, picture }, index) => {
        const off = leftOut.includes(part);
        return (
          <View
            key={part}
            role="listitem"
            className={cn(
              'flex-row items-center gap-3 py-2 pr-1 pl-3',
              index > 0 && 'border-t border-rule',
            )}
          >
            <View className={cn('w-11 items-center', off && 'opacity-30')}>{picture}</View>
            <View className="flex-1">
              <Text variant="name" tone={off ? 'soft' : 'ink'}>
                {title}
              </Text>
              <Text variant="caption" numberOfLines={2}>
                {off ? 'Will not be sent' : detail}
              </Text>
            </View>
            {onLeftOut && (
              <IconButton
                icon={off ? PlusIcon : XIcon}
                label={`${off ? 'Attach' : 'Remove'} ${title.toLowerCase()}`}
                onPress={() =>
                  onLeftOut(off ? leftOut.filter((other) => other !== part) : [...leftOut, part])
                }
              />
            )}
          </View>
        );
      })}
    </View>
  );
}
