import { router } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState } from '@/components/ui';

export default function NotFound(): ReactElement {
  return (
    <Screen title="Not found" back="/scan">
      <EmptyState icon={CompassIcon} title="This link leads nowhere">
        <Button label="Scan a card" onPress={() => router.replace('/scan')} />
      </EmptyState>
    </Screen>
  );
}
