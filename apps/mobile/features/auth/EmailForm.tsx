import { requestCode } from '@tcscan/contracts/account';
import type { ReactElement } from 'react';
import { Button, FormError, FormField, useZodForm } from '@/components/ui';
import { api } from '@/lib/api';

export function EmailForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const form = useZodForm(requestCode.body, { email });
  const send = form.submit(async (body) => {
    await api(requestCode, { body });
    onSent(body.email);
  });
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        hint="We send a six-digit code. A new address starts a free account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <FormError control={form.control} />
      <Button label="Send code" loading={form.formState.isSubmitting} onPress={send} />
    </>
  );
}
