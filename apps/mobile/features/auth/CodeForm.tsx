import { requestCode, SHORT_CODE_DIGITS, verifyCode } from '@tcscan/contracts/account';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FormError, FormField, showToast, Text, useZodForm } from '@/components/ui';
import { api, useApiMutation } from '@/lib/api';
import { cn } from '@/lib/cn';
import { useServerInfo } from '@/lib/server-info';
import { startSession } from '@/lib/session/session';
import { codeWasSent } from './code-step';

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const inLog = useServerInfo()?.codeDelivery === 'log';
  const form = useZodForm(verifyCode.body, { email, code: '' });
  const verify = form.submit(async (body) => startSession(await api(verifyCode, { body })));
  const resend = useApiMutation(requestCode, {
    onSuccess() {
      codeWasSent(email);
      showToast('A new code is on its way.');
    },
  });
  const long = form.watch('code').length > SHORT_CODE_DIGITS + 1;
  return (
    <>
      <Text tone="soft">
        {inLog
          ? `This server sends no e-mail. Look in the server's log for the code for ${email}.`
          : `We sent a code to ${email}.`}
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputClassName={cn('text-center font-mono-strong text-[22px]', !long && 'tracking-[8px]')}
        onSubmitEditing={verify}
      />
      <FormError control={form.control} />
      <Button label="Sign in" loading={form.formState.isSubmitting} onPress={verify} />
      <View className="flex-row flex-wrap justify-between">
        <Button compact variant="ghost" label="Change address" onPress={onBack} />
        <Button
          compact
          variant="ghost"
          label="Send a new code"
          loading={resend.isPending}
          onPress={() => resend.mutate({ body: { email } })}
        />
      </View>
    </>
  );
}
