import type { ReactNode } from 'react';

import { CurrencyChoices } from '@/components/money/currency-choices';
import { Page } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import { goBack } from '@/lib/common/navigation';
import { setPreferences, usePreferences } from '@/lib/common/preferences';

function choose(currency: string): void {
  setPreferences({ currency });
  goBack();
}

export function CurrencyPage(): ReactNode {
  const current = usePreferences(({ currency }) => currency);
  return (
    <Page title="Currency">
      <Txt color="textSoft">New amounts use it. Nothing that you have recorded is converted.</Txt>
      <CurrencyChoices value={current} onChange={choose} />
    </Page>
  );
}
