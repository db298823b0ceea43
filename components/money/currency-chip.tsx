import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';

import { CurrencyChoices } from './currency-choices';

/** One record's currency, for money spent abroad or saved in the wrong one. */
export function CurrencyChip({ value, onChange }: { value: string; onChange: (currency: string) => void }): ReactNode {
  const [open, setOpen] = useState(false);
  function choose(currency: string): void {
    setOpen(false);
    onChange(currency);
  }
  return (
    <>
      <Chip label={value} aria-label={`Currency: ${value}`} endIcon="expand-more" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Currency" onClose={() => setOpen(false)}>
          <Txt kind="detail">The figure stays as it is: nothing is converted.</Txt>
          <CurrencyChoices value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
