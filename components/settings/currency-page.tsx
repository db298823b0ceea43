import { CURRENCIES } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { ChoiceChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { goBack } from '@/lib/common/navigation';
import { setPreferences, usePreferences } from '@/lib/common/preferences';

const MOST_USED = ['USD', 'EUR', 'GBP', 'INR', 'CAD', 'AUD', 'JPY'];

export function CurrencyPage(): ReactNode {
  const current = usePreferences(({ currency }) => currency);
  const [search, setSearch] = useState('');
  const codes = [...new Set([current, ...MOST_USED, ...CURRENCIES])].filter((code) =>
    code.includes(search.trim().toUpperCase()),
  );
  function choose(currency: string): void {
    setPreferences({ currency });
    goBack();
  }
  return (
    <Page title="Currency">
      <TextField
        label="Find a currency code"
        hint="New amounts use it. Nothing that you have recorded is converted."
        autoCapitalize="characters"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <ChoiceChips
        label="Currency"
        options={codes.map((code) => ({ value: code, label: code }))}
        value={current}
        onChange={choose}
      />
      {!codes.length && <EmptyState icon="search" title="No such code" text="Codes have three letters, such as CHF." />}
    </Page>
  );
}
