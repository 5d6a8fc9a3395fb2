import { STATUS_NAMES } from '@tcscan/contracts/tickets';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import type { PendingWrite } from '@/lib/outbox';

const STATES = {
  open: { word: STATUS_NAMES.open, dot: 'bg-loss' },
  answered: { word: STATUS_NAMES.answered, dot: 'bg-gain' },
  closed: { word: STATUS_NAMES.closed, dot: 'border border-ink-soft' },
  draft: { word: 'Draft', dot: 'border border-ink-soft' },
  waiting: { word: 'Waiting to send', dot: 'border border-loss' },
  sending: { word: 'Sending', dot: 'border border-loss' },
  refused: { word: 'Not sent', dot: 'bg-danger' },
};

export type State = keyof typeof STATES;

export const stateOfWrite = ({ state, progress }: PendingWrite): State =>
  state === 'refused' ? 'refused' : state === 'sending' && progress > 0 ? 'sending' : 'waiting';

export function Status({ state }: { state: State }): ReactElement {
  const { word, dot } = STATES[state];
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('size-2 rounded-full', dot)} />
      <Text variant="caption" tone={state === 'refused' ? 'danger' : 'ink'}>
        {word}
      </Text>
    </View>
  );
}
