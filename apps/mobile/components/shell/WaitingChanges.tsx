import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, confirm, Text } from '@/components/ui';
import { countOf } from '@/lib/format';
import { cancelWrite, retryWrite, sendNow, useDelay, type PendingWrite } from '@/lib/outbox';

const MOST_NAMED = 5;

interface NoticeProps {
  title: string;
  text: string | null;
  failed?: boolean;
  /** Its buttons. */
  children: ReactNode;
}

export function Notice({ title, text, failed, children }: NoticeProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-card border border-rule bg-surface py-1.5 pr-1 pl-3">
      <View role="status" className="flex-1 pr-2">
        <Text variant="name" tone={failed ? 'danger' : 'ink'}>
          {title}
        </Text>
        {text ? <Text variant="caption">{text}</Text> : null}
      </View>
      {children}
    </View>
  );
}

function named(writes: PendingWrite[]): string[] {
  const names = writes
    .slice(0, MOST_NAMED)
    .map(({ label }) => label[0]?.toUpperCase() + label.slice(1));
  const more = writes.length - names.length;
  return more > 0 ? [...names, `and ${more} more`] : names;
}

async function askToDiscard(writes: PendingWrite[]): Promise<void> {
  const title = `Discard ${countOf(writes.length, 'change')}?`;
  const message = named(writes).join('\n');
  if (await confirm({ title, message, action: 'Discard', destructive: true }))
    for (const { key } of writes) cancelWrite(key);
}

interface WaitingChangesProps {
  writes: PendingWrite[];
  /** For a footer, which does not scroll: it names no waiting write and one refused at a time. */
  brief?: boolean;
}

/** Writes that are held up or were refused. It shows nothing for those that are simply on their way. */
export function WaitingChanges({ writes, brief }: WaitingChangesProps): ReactElement | null {
  const delay = useDelay(writes[0]?.lane);
  const refused = writes.filter(({ state }) => state === 'refused');
  const unsent = writes.filter(({ state }) => state !== 'refused');
  const waiting = delay || unsent.some(({ reason }) => reason) ? unsent : [];
  const needsPlan = waiting.filter(({ state }) => state === 'needs-plan');
  if (refused.length + waiting.length === 0) return null;
  return (
    <View className="gap-2">
      {waiting.length > 0 && (
        <Notice
          title={`${countOf(waiting.length, 'change')} kept on this device`}
          text={[
            ...(brief ? [] : named(waiting)),
            needsPlan.length > 0
              ? 'Sent automatically once your plan allows it.'
              : 'Sent automatically. Nothing to enter again.',
          ].join('\n')}
        >
          {needsPlan.length > 0 ? (
            <Button
              compact
              guardsSpot
              label="Discard"
              variant="ghost"
              onPress={() => askToDiscard(needsPlan)}
            />
          ) : (
            <Button compact label="Retry" variant="ghost" onPress={sendNow} />
          )}
        </Notice>
      )}
      {refused.slice(0, brief ? 1 : undefined).map(({ key, label, reason }) => (
        <Notice key={key} failed title={`Not saved: ${label}`} text={reason}>
          <Button compact label="Retry" variant="ghost" onPress={() => retryWrite(key)} />
          <Button compact label="Dismiss" variant="ghost" onPress={() => cancelWrite(key)} />
        </Notice>
      ))}
    </View>
  );
}
