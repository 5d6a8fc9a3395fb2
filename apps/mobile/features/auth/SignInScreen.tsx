import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from '@/components/ui/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DemoMark } from '@/components/shell/DemoMark';
import { Mark } from '@/components/shell/Mark';
import { Button, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { useWide } from '@/lib/layout';
import { useSession } from '@/lib/session/session';
import { codeWasSent, useCodeStep } from './code-step';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SignInArt } from './SignInArt';
import { SocialSignIn } from './SocialSignIn';

/** A path inside the app; "//host" would leave it. */
const OWN_PATH = /^\/\w/;

export function SignInScreen(): ReactElement {
  const { next = '' } = useLocalSearchParams<{ next?: string }>();
  const status = useSession((session) => session.status);
  const { email, sentAt } = useCodeStep();
  const insets = useSafeAreaInsets();
  const wide = useWide();

  if (status === 'signed-in') return <Redirect href={OWN_PATH.test(next) ? next : '/scan'} />;
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}
    >
      <View role="main" className={cn('grow', wide && 'flex-row-reverse')}>
        <SignInArt />
        <View
          className={cn(
            'items-center border-rule bg-surface',
            wide ? 'w-110 justify-center border-r' : 'rounded-t-sheet border-t',
          )}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="w-full max-w-110 gap-4 p-6 pb-8">
            <View className="flex-row items-center gap-2">
              <Mark size={28} />
              <Text variant="label" tone="ink" className="flex-1">
                Card Scanner
              </Text>
              <DemoMark />
            </View>
            <Text variant="title" role="heading" aria-level={1}>
              {sentAt ? 'Enter your code' : 'Know what it’s worth.'}
            </Text>
            {status === 'expired' && !sentAt && (
              <Text tone="loss">
                Your session has ended. Sign in again to carry on where you were.
              </Text>
            )}
            {status === 'deleted' && !sentAt && (
              <Text role="status">
                Your account is deleted, and its data is gone from this device.
              </Text>
            )}
            {sentAt ? (
              <CodeForm email={email} onBack={() => useCodeStep.setState({ sentAt: null })} />
            ) : (
              <EmailForm email={email} onSent={codeWasSent} />
            )}
            {!sentAt && <SocialSignIn />}
            <Button
              compact
              variant="ghost"
              label="Can’t get in? Write to support"
              className="-my-2"
              onPress={() => router.push('/support/guest')}
            />
          </View>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
