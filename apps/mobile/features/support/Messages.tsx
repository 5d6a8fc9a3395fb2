import type { TicketMessage } from '@tcscan/contracts/tickets';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, confirm, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { formatDateTime } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { retryWrite, useDelay, type PendingWrite } from '@/lib/outbox';
import { LinkedText } from './LinkedText';
import { Picture, StoredPictures } from './Pictures';
import { stateOfWrite, Status } from './Status';
import { cancelMessage, takeBack, type Outgoing } from './support-outbox';

interface FrameProps extends Pick<TicketMessage, 'from' | 'text'> {
  corner: ReactNode;
  children: ReactNode;
}

function Frame({ from, text, corner, children }: FrameProps): ReactElement {
  return (
    <View
      role="article"
      className={cn('gap-2 border-b border-rule p-4', from === 'agent' && 'bg-well')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" tone="ink">
          {from === 'agent' ? 'Support' : 'You'}
        </Text>
        {corner}
      </View>
      {text ? <LinkedText text={text} /> : null}
      {children}
    </View>
  );
}

export function Message({
  message,
  children,
}: {
  message: TicketMessage;
  children?: ReactNode;
}): ReactElement {
  const { from, text, at, attachments } = message;
  const time = (
    <Text variant="mono" tone="soft" className="text-xs">
      {formatDateTime(at)}
    </Text>
  );
  return (
    <Frame from={from} text={text} corner={time}>
      {attachments.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {attachments.map(({ url }, index) => (
            <Picture key={index} uri={url} label={`Picture ${index + 1}`} />
          ))}
        </View>
      )}
      {children}
    </Frame>
  );
}

function Progress({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label="Sending pictures"
      aria-valuenow={percent}
      className="flex-row items-center gap-3"
    >
      <View className="h-1 flex-1 bg-overlay">
        <View className="h-1 bg-ink" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="mono" tone="soft">
        {percent}%
      </Text>
    </View>
  );
}

/** A message that is still on the device. */
export function UnsentMessage({ write }: { write: PendingWrite<Outgoing> }): ReactElement {
  const { draft, draftPath, ticketId } = write.job;
  const delay = useDelay('messages');
  const online = useOnline();
  const outlook = online ? 'We keep trying to send it.' : 'It goes out when you are back online.';

  function edit(): void {
    takeBack(write);
    if (!ticketId) router.replace(draftPath);
  }

  async function cancel(): Promise<void> {
    const question = {
      title: 'Cancel this message?',
      message: 'Its words and pictures will be gone.',
    };
    if (
      !(await confirm({
        ...question,
        action: 'Cancel message',
        cancel: 'Keep it',
        destructive: true,
      }))
    )
      return;
    cancelMessage(write);
    if (!ticketId) router.dismissTo('/support');
  }

  const refused = write.state === 'refused';
  const uploading = write.state === 'sending' && draft.pictures.length > 0;
  return (
    <Frame from="user" text={draft.text.trim()} corner={<Status state={stateOfWrite(write)} />}>
      <StoredPictures names={draft.pictures} />
      {refused ? (
        <Text variant="small" tone="danger" role="alert">
          {write.reason}
        </Text>
      ) : uploading && write.progress > 0 ? (
        <Progress fraction={write.progress} />
      ) : (
        (delay || !online) && <Text variant="caption">Saved on this device. {outlook}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button compact label="Edit" variant="outline" onPress={edit} />
        <Button compact label="Cancel" variant="outline" onPress={cancel} />
        {refused && (
          <Button
            compact
            label="Try again"
            variant="outline"
            onPress={() => retryWrite(write.key)}
          />
        )}
      </View>
    </Frame>
  );
}
