import { openingOf, type Ticket } from '@tcscan/contracts/tickets';
import {
  memo,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Button, Section, Text } from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { EvidenceList, evidenceOf } from './EvidenceList';
import { Message } from './Messages';

/** The place of the message that reading begins at: the first unread reply, else the last message. */
function useFirstNew({ messages, unread }: Ticket): number {
  const [known, setKnown] = useState({ count: 0, first: -1 });
  if (known.count === messages.length) return known.first;
  const afterOwn = messages.findLastIndex(({ from }) => from === 'user') + 1;
  const last = messages.length - 1;
  const first = unread ? Math.min(Math.max(afterOwn, known.count), last) : last;
  setKnown({ count: messages.length, first });
  return first;
}

interface ConversationProps {
  ticket: Ticket;
  onFirstNew: (event: LayoutChangeEvent) => void;
}

export const Conversation = memo(function Conversation({
  ticket,
  onFirstNew,
}: ConversationProps): ReactElement {
  const { report, messages } = ticket;
  const firstNew = useFirstNew(ticket);
  const evidence = report && evidenceOf(report);
  const corrected = report?.correctedCard;
  return (
    <View role="log" aria-label="Messages">
      <Message message={openingOf(ticket)}>
        {evidence && Object.values(evidence).some(Boolean) && <EvidenceList evidence={evidence} />}
        {corrected && (
          <Section title="Support corrected your scan to">
            <CardRow
              card={corrected}
              className="border-b-0 py-0"
              onPress={() => showCardDetail(corrected)}
            />
          </Section>
        )}
      </Message>
      {messages.map((message, place) => (
        <View key={message.id} onLayout={place === firstNew ? onFirstNew : undefined}>
          <Message message={message} />
        </View>
      ))}
    </View>
  );
});

interface ThreadScroll {
  scroller: RefObject<ScrollView | null>;
  /** The `onLayout` of a message to bring into view, from its first line however long it is. */
  reveal: (event: LayoutChangeEvent) => void;
}

export function useThreadScroll(): ThreadScroll {
  const scroller = useRef<ScrollView>(null);
  const reveal = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // The content has its new height only after this round of layout.
    requestAnimationFrame(() => scroller.current?.scrollTo({ y: layout.y, animated: false }));
  }, []);
  return { scroller, reveal };
}

export function ThreadScroller({
  scroller,
  children,
}: Pick<ThreadScroll, 'scroller'> & { children: ReactNode }): ReactElement {
  const last = useRef({ y: 0, height: 0 });

  /** What stood above the reply box stays there when the keyboard or more lines push the box up. */
  function keepBottom({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const lost = last.current.height - layout.height;
    last.current.height = layout.height;
    if (lost > 0) scroller.current?.scrollTo({ y: last.current.y + lost, animated: false });
  }

  return (
    <ScrollView
      onLayout={keepBottom}
      onScroll={({ nativeEvent }) => (last.current.y = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      ref={scroller}
      tabIndex={0}
      className="border-t border-rule"
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

function whatNext({ status, closedBy, userId }: Ticket): string {
  if (status === 'open') return 'Support has your message. We will answer here and by e-mail.';
  if (status === 'answered')
    return userId
      ? 'All sorted? You can close the ticket without writing.'
      : 'Not sorted yet? Write to us below.';
  return `${closedBy === 'user' ? 'You' : 'Support'} closed this ticket. Writing reopens it.`;
}

interface ThreadEndProps {
  ticket: Ticket;
  onRate: (helped: boolean) => void;
}

/** What happens next. A closed ticket asks whether it helped, until that is answered. */
export function ThreadEnd({ ticket, onRate }: ThreadEndProps): ReactElement {
  const { status, helped } = ticket;
  return (
    <View className="items-center gap-3 p-4">
      <Text variant="caption" className="text-center">
        {whatNext(ticket)}
      </Text>
      {status === 'closed' &&
        (helped === null ? (
          <View className="w-full max-w-sm flex-row flex-wrap items-center gap-2 rounded-card border border-rule bg-surface p-3">
            <Text variant="strong" className="grow">
              Did this help?
            </Text>
            <Button
              compact
              label="Yes"
              variant="outline"
              className="min-w-16"
              onPress={() => onRate(true)}
            />
            <Button
              compact
              label="No"
              variant="outline"
              className="min-w-16"
              onPress={() => onRate(false)}
            />
          </View>
        ) : (
          <Text variant="caption" role="status" className="text-center">
            {helped
              ? 'Glad that it helped.'
              : 'Sorry that it did not help. Write if you want us to look again.'}
          </Text>
        ))}
    </View>
  );
}
