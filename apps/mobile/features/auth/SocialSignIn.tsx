import { useMutation } from '@tanstack/react-query';
import {
  finishSocialSignIn,
  startSocialSignIn,
  type SocialAttempt,
} from '@tcscan/contracts/social';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button, Spinner, Text } from '@/components/ui';
import { api } from '@/lib/api';
import { messageOf, UserError } from '@/lib/errors';
import { useServerInfo } from '@/lib/server-info';
import { readSecret, removeSecret, writeSecret } from '@/lib/session/secure-storage';
import { startSession } from '@/lib/session/session';
import { RETURN_TO, visitProvider } from './provider-browser';

// Stored, because the page reloads, or the system may end the app, while the provider is shown.
const PENDING_KEY = 'social-sign-in';

interface Pending {
  attempt: SocialAttempt;
  next: string;
}

async function begin(provider: string, next: string): Promise<void> {
  const { url, attempt } = await api(startSocialSignIn, {
    body: { provider, returnTo: RETURN_TO },
  });
  await writeSecret(PENDING_KEY, JSON.stringify({ attempt, next } satisfies Pending));
  const answer = await visitProvider(url);
  if (answer) router.setParams({ answer });
}

async function finish(answer: string): Promise<void> {
  const stored = await readSecret(PENDING_KEY);
  if (!stored) throw new UserError('That sign-in has expired. Try again.');
  await removeSecret(PENDING_KEY);
  const { attempt, next } = JSON.parse(stored) as Pending;
  const session = await api(finishSocialSignIn, { body: { attempt, answer } });
  router.setParams({ next });
  await startSession(session);
}

/** A button for each of the operator's providers; nothing when there are none. */
export function SocialSignIn(): ReactElement {
  const { answer, next = '' } = useLocalSearchParams<{ answer?: string; next?: string }>();
  const providers = useServerInfo()?.socialProviders ?? [];
  const {
    mutate: run,
    isPending,
    error,
  } = useMutation({ mutationFn: (step: () => Promise<void>) => step() });

  useEffect(() => {
    if (answer) run(() => finish(answer));
  }, [answer, run]);

  return (
    <>
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="outline"
          label={`Continue with ${provider}`}
          disabled={isPending}
          onPress={() => run(() => begin(provider, next))}
        />
      ))}
      {isPending && <Spinner />}
      {error && (
        <Text variant="small" tone="danger" role="alert">
          {messageOf(error)}
        </Text>
      )}
    </>
  );
}
