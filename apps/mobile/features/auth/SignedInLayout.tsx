import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Rail } from '@/components/shell/TabBar';
import { useWide } from '@/lib/layout';
import { useSession } from '@/lib/session/session';
import { BackgroundWork } from './BackgroundWork';

function ToSignIn({ remember }: { remember: boolean }): ReactElement {
  const [next] = useState(useUnstableGlobalHref());
  return (
    <Redirect href={{ pathname: '/sign-in', params: remember && next !== '/' ? { next } : {} }} />
  );
}

/** The one guard in front of every screen that needs an account. */
export function SignedInLayout(): ReactElement {
  const status = useSession((session) => session.status);
  const wide = useWide();
  if (status !== 'signed-in')
    return <ToSignIn remember={status !== 'left' && status !== 'deleted'} />;
  return (
    <View className="flex-1 flex-row">
      <BackgroundWork />
      {wide && <Rail />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}
