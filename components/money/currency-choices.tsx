import { capitalise } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Column } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { usePreferences } from '@/lib/common/preferences';
import { useQuery } from '@/lib/db';
import { currencyName, findCurrencies } from '@/lib/money/currencies';
import { recentCurrencies } from '@/lib/money/transactions';

const MOST_SHOWN = 12;

type Props = { value: string | undefined; onChange: (currency: string) => void };

/** The currencies in use and the usual ones, and a search for any other. */
export function CurrencyChoices({ value, onChange }: Props): ReactNode {
  const own = usePreferences(({ currency }) => currency);
  const [search, setSearch] = useState('');
  const recent = useQuery(recentCurrencies);
  if (!recent) return null;
  const codes = findCurrencies(search, [value ?? own, own, ...recent]).slice(0, MOST_SHOWN);
  const [first] = codes;
  return (
    <Column>
      <TextField
        label="Find a currency"
        hideLabel
        placeholder="Name or code"
        inputMode="search"
        autoCorrect={false}
        error={first ? undefined : 'No such currency. Try its code, such as CHF.'}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => first && onChange(first)}
      />
      {!!first && (
        <Column role="radiogroup" aria-label="Currencies">
          <RowCard>
            {codes.map((code) => (
              <Tap key={code} role="radio" aria-checked={code === value} onPress={() => onChange(code)}>
                <Row
                  title={code}
                  detail={capitalise(currencyName(code))}
                  end={code === value && <Icon name="check" color="accentText" />}
                />
              </Tap>
            ))}
          </RowCard>
        </Column>
      )}
    </Column>
  );
}
