import { createGuestTicket, guestTicketFields } from '@tcscan/contracts/guest-tickets';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, FormError, FormField, useZodForm } from '@/components/ui';
import { api } from '@/lib/api';
import { HelpAnswers } from './HelpAnswers';

const TITLE = 'Write to support';
const blank = () => ({ values: { email: '', subject: '', body: '' }, clientId: randomUUID() });

/** Outlasts a visit to the sign-in screen. It is not stored, since the device may be shared. */
let unsent: ReturnType<typeof blank> | undefined;

function GuestForm({ onSent }: { onSent: (confirmation: string) => void }): ReactElement {
  const [{ values: start, clientId }] = useState(() => unsent ?? blank());
  const form = useZodForm(guestTicketFields, start);
  const { control } = form;
  const [email, subject, body] = useWatch({ control, name: ['email', 'subject', 'body'] });
  useEffect(() => {
    unsent = { values: { email, subject, body }, clientId };
  }, [email, subject, body, clientId]);

  const send = form.submit(async (fields) => {
    const { reference } = await api(createGuestTicket, { body: { ...fields, clientId } });
    unsent = undefined;
    onSent(
      `Your ticket is ${reference}. We will answer to ${fields.email}, with a private link to write back.`,
    );
  });

  return (
    <Screen
      title={TITLE}
      subtitle="No need to sign in"
      back="/sign-in"
      footer={
        <>
          <FormError control={control} />
          <Button
            label="Send"
            icon={PaperPlaneRightIcon}
            loading={form.formState.isSubmitting}
            onPress={send}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="email"
        label="E-mail"
        hint="We answer to this address, so give one that you can read."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={control} name="subject" label="Subject" />
      <FormField
        multiline
        control={control}
        name="body"
        label="Message"
        placeholder="What happens when you try to sign in?"
        inputClassName="max-h-64 web:field-sizing-content web:resize-none web:scroll-my-12"
      />
      <HelpAnswers subject={subject} text={body} />
    </Screen>
  );
}

/** For someone who cannot sign in. */
export function GuestTicketScreen(): ReactElement {
  const [confirmation, setConfirmation] = useState<string>();
  if (!confirmation) return <GuestForm onSent={setConfirmation} />;
  return (
    <Screen title={TITLE} back="/sign-in">
      <EmptyState icon={EnvelopeSimpleIcon} title="We have your message" message={confirmation}>
        <Button
          label="Back to sign-in"
          variant="outline"
          onPress={() => router.replace('/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
