import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import { sendCode, signInWithCode } from '@/lib/account/sign-in';
import { errorText } from '@/lib/common/errors';
import { openTab } from '@/lib/common/navigation';

export function SignInPage(): ReactNode {
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<'email' | 'console'>();
  const [error, setError] = useState<string>();
  const submit = (): void => {
    setError(undefined);
    (sentTo ? signInWithCode(email, code).then(() => openTab('Today')) : sendCode(email).then(setSentTo)).catch(
      (failure) => setError(errorText(failure)),
    );
  };
  return (
    <Page title="Sign in">
      <Txt color="textSoft">
        Signing in lets the server turn your words into records. Your records stay on this device.
      </Txt>
      {sentTo ? (
        <TextField
          label="Code"
          inputMode="numeric"
          hint={sentTo === 'console' ? 'The code is in the server’s console.' : `Sent to ${email}.`}
          error={error}
          value={code}
          onChangeText={setCode}
        />
      ) : (
        <TextField
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          error={error}
          value={email}
          onChangeText={setEmail}
        />
      )}
      <Button label={sentTo ? 'Sign in' : 'Send code'} onPress={submit} />
    </Page>
  );
}
