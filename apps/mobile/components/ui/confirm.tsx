import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { guardLastSpot } from './double-tap';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The agreeing button's label. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

interface ConfirmState {
  asked: (Question & { answer: (agreed: boolean) => void }) | null;
}

const useConfirm = create<ConfirmState>(() => ({ asked: null }));

export function confirm(question: Question): Promise<boolean> {
  guardLastSpot();
  useConfirm.getState().asked?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      useConfirm.setState({ asked: null });
      resolve(agreed);
    }
    useConfirm.setState({ asked: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
}

export function ConfirmHost(): ReactElement | null {
  const asked = useConfirm((state) => state.asked);
  if (!asked) return null;
  return (
    <Overlay label={asked.title} onRequestClose={() => asked.answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim p-6">
        <View className="w-full max-w-sm gap-2 rounded-card border border-rule bg-surface p-4">
          <Text variant="heading" role="heading" aria-level={2}>
            {asked.title}
          </Text>
          {asked.message ? <Text tone="soft">{asked.message}</Text> : null}
          <View className="mt-3 flex-row flex-wrap gap-2">
            <Button
              label={asked.cancel ?? 'Cancel'}
              variant="outline"
              className="grow"
              onPress={() => asked.answer(false)}
            />
            <Button
              label={asked.action}
              variant={asked.destructive ? 'danger' : 'primary'}
              className="grow"
              onPress={() => asked.answer(true)}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
