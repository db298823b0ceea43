import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { Banner } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useSession } from '@/lib/api/session';
import { openTab } from '@/lib/common/navigation';

import { SignInForm, WHAT_IS_SENT } from './sign-in-form';

export function SignInPage(): ReactNode {
  const rejected = useSession((state) => state.rejected);
  return (
    <Page title="Sign in">
      {rejected && <Banner text="You have been signed out. Your records and captures are still here." />}
      <SignInForm onSignedIn={() => openTab('Today')} />
      <Card>
        <Inline gap="md">
          <IconBadge name="auto-awesome" />
          <Txt kind="strong">Let your words become the right records</Txt>
        </Inline>
        <Txt kind="detail">{WHAT_IS_SENT}</Txt>
      </Card>
    </Page>
  );
}
