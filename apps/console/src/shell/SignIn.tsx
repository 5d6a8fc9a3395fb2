import { hasAccess, requestCode, verifyCode } from '@tcscan/contracts/account';
import { getServerInfo } from '@tcscan/contracts/system';
import { useState, type ReactElement } from 'react';
import { useRead, useWrite } from '../lib/api';
import { useSession } from '../lib/session';
import { Button } from '../ui/Button';
import { Problem, TextField } from '../ui/fields';
import { useForm } from '../ui/form';
import { Mark } from './Mark';

function AskForCode({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const notice = useSession((state) => state.notice);
  const ask = useWrite(requestCode, {
    quiet: true,
    onSuccess: (_, { body }) => onSent(body.email),
  });
  const { errors, onSubmit } = useForm(requestCode.body, (body) => ask.mutateAsync({ body }));
  return (
    <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
      <TextField
        autoFocus
        label="E-mail"
        name="email"
        type="email"
        autoComplete="email"
        error={errors.email}
      />
      <Problem>{errors.form ?? notice}</Problem>
      <Button type="submit" variant="primary" label="Send code" disabled={ask.isPending} />
    </form>
  );
}

function EnterCode({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const logged =
    useRead(getServerInfo, {}, { refetchInterval: false }).data?.codeDelivery === 'log';
  const verify = useWrite(verifyCode, {
    quiet: true,
    onSuccess(session) {
      if (hasAccess(session.user, 'agent')) return useSession.setState({ session, notice: null });
      const notice = `This account is not a support agent's. Whoever runs the server can make it one: tcscan user ${email} --role agent`;
      useSession.setState({ notice });
      onBack();
    },
  });
  const { errors, onSubmit } = useForm(verifyCode.body, (body) => verify.mutateAsync({ body }));
  return (
    <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
      <p className="text-ink-soft wrap-anywhere">
        {logged
          ? `This server sends no mail. The code for ${email} is in its log.`
          : `We sent a six-digit code to ${email}.`}
      </p>
      <input type="hidden" name="email" value={email} />
      <TextField
        autoFocus
        label="Code"
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        className="font-mono text-lg tracking-[0.4em]"
        error={errors.code}
      />
      <Problem>{errors.form}</Problem>
      <Button type="submit" variant="primary" label="Sign in" disabled={verify.isPending} />
      <Button variant="ghost" label="Ask for a new code" onClick={onBack} />
    </form>
  );
}

export function SignIn(): ReactElement {
  const [email, setEmail] = useState<string>();
  return (
    <main className="grid min-h-dvh place-items-center p-4">
      <div className="flex w-full max-w-sm flex-col gap-5 rounded-card border bg-surface p-6">
        <Mark className="size-10" />
        <div>
          <h1 className="text-2xl font-bold">Support console</h1>
          <p className="fact">For support agents</p>
        </div>
        {email ? (
          <EnterCode email={email} onBack={() => setEmail(undefined)} />
        ) : (
          <AskForCode onSent={setEmail} />
        )}
      </div>
    </main>
  );
}
