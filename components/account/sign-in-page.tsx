import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { Banner } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useAction } from '@/components/ui/use-action';
import { offerPasskey, signInWithPasskey } from '@/lib/account/passkeys';
import { sendCode, signInWithCode } from '@/lib/account/sign-in';
import { openTab } from '@/lib/common/navigation';
import { authenticator } from '@/lib/device/passkeys';

export function SignInPage(): ReactNode {
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<'email' | 'console'>();
  const sending = useAction();
  const verifying = useAction();
  const passkey = useAction();

  const send = (): void =>
    sending.run(async () => {
      setSentTo(await sendCode(email));
      setCode('');
    });
  const verify = (): void =>
    verifying.run(async () => {
      if (!(await signInWithCode(email, code))) return setSentTo(undefined);
      openTab('Today');
      void offerPasskey();
    });

  return (
    <Page title="Sign in">
      <Card>
        <Inline gap="md">
          <IconBadge name="auto-awesome" />
          <Txt kind="strong">Let your words become the right records</Txt>
        </Inline>
        <Txt kind="detail">
          What you capture goes to the server to be read, with the names of your lists, goals, habits and categories. It
          keeps none of that, only your account. Your records stay on this device.
        </Txt>
      </Card>
      {sentTo ? (
        <Column>
          <TextField
            key="code"
            label="Code"
            hint={
              sentTo === 'console'
                ? 'This server sends no mail: look for the code in its console.'
                : `Six digits, sent to ${email.trim()}.`
            }
            error={verifying.error ?? sending.error}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            value={code}
            onChangeText={setCode}
            onSubmitEditing={verify}
          />
          <Button label="Sign in" disabled={verifying.busy} onPress={verify} />
          <Inline spread wrap>
            <Button look="plain" label="Send a new code" disabled={sending.busy} onPress={send} />
            <Button look="plain" label="Change email" onPress={() => setSentTo(undefined)} />
          </Inline>
        </Column>
      ) : (
        <Column>
          <TextField
            key="email"
            label="Email"
            error={sending.error}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={send}
          />
          <Button label="Send code" disabled={sending.busy} onPress={send} />
          {authenticator.isSupported() && (
            <Button
              look="tinted"
              icon="fingerprint"
              label="Use a passkey"
              disabled={passkey.busy}
              onPress={() => passkey.run(async () => (await signInWithPasskey()) && openTab('Today'))}
            />
          )}
          {!!passkey.error && <Banner tone="error" text={passkey.error} />}
        </Column>
      )}
    </Page>
  );
}
