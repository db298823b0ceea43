import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/notice';
import { Column, Inline } from '@/components/ui/stack';
import { useAction } from '@/components/ui/use-action';
import { ownerOf } from '@/lib/account/owner';
import { offerPasskey, signInWithPasskey } from '@/lib/account/passkeys';
import { sendCode, signInWithCode, type Delivery } from '@/lib/account/sign-in';
import { useQuery } from '@/lib/db';
import { authenticator } from '@/lib/device/passkeys';

export const WHAT_IS_SENT =
  'What you capture goes to the server to be read, with the names of your lists, goals and categories, and your habits with their targets. It keeps none of that, only your account. Your records stay on this device.';

type Step = { email: string; onSignedIn?: () => void };
type EmailProps = Step & { onChange: (email: string) => void; onSent: (delivery: Delivery) => void };

function EmailStep({ email, onChange, onSent, onSignedIn }: EmailProps): ReactNode {
  const sending = useAction();
  const passkey = useAction();
  const send = (): void => sending.run(async () => onSent(await sendCode(email)));
  return (
    <Column>
      <TextField
        label="Email"
        error={sending.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        value={email}
        onChangeText={onChange}
        onSubmitEditing={send}
      />
      <Button label={sending.busy ? 'Sending…' : 'Send code'} disabled={sending.busy} onPress={send} />
      {authenticator.isSupported() && (
        <Button
          look="tinted"
          icon="fingerprint"
          label="Use a passkey"
          disabled={passkey.busy}
          onPress={() => passkey.run(async () => (await signInWithPasskey()) && onSignedIn?.())}
        />
      )}
      {!!passkey.error && <Banner tone="error" text={passkey.error} />}
    </Column>
  );
}

function CodeStep({
  email,
  delivery,
  onBack,
  onSignedIn,
}: Step & { delivery: Delivery; onBack: () => void }): ReactNode {
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);
  const { busy, error, run } = useAction();
  const verify = (): void =>
    run(async () => {
      if (!(await signInWithCode(email, code))) return onBack();
      onSignedIn?.();
      void offerPasskey();
    });
  const resend = (): void =>
    run(async () => {
      await sendCode(email);
      setCode('');
      setResent(true);
    });
  const where =
    delivery === 'console'
      ? 'This server sends no mail: look for the code in its console.'
      : `Six digits, sent to ${email.trim()}.`;
  return (
    <Column>
      <TextField
        label="Code"
        hint={resent ? `There is a new code. ${where}` : where}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChangeText={setCode}
        onSubmitEditing={verify}
      />
      <Button label="Sign in" disabled={busy} onPress={verify} />
      <Inline spread wrap>
        <Button look="plain" label="Send a new code" disabled={busy} onPress={resend} />
        <Button look="plain" label="Change email" disabled={busy} onPress={onBack} />
      </Inline>
    </Column>
  );
}

/** An email and its code, or a passkey. The address that these records belong to is offered first. */
export function SignInForm({ onSignedIn }: Pick<Step, 'onSignedIn'>): ReactNode {
  const owner = useQuery(ownerOf);
  const [typed, setTyped] = useState<string>();
  const [sent, setSent] = useState<{ email: string; delivery: Delivery }>();
  const email = typed ?? owner ?? '';
  return sent ? (
    <CodeStep {...sent} onBack={() => setSent(undefined)} onSignedIn={onSignedIn} />
  ) : (
    <EmailStep
      email={email}
      onChange={setTyped}
      onSent={(delivery) => setSent({ email, delivery })}
      onSignedIn={onSignedIn}
    />
  );
}
