import { capitalise } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { RowCard, Section } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { Banner } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useLoaded } from '@/components/ui/use-loaded';
import { ACCENTS, type AccentName } from '@/constants/theme';
import { setPreferences, usePreferences } from '@/lib/common/preferences';
import { showToast } from '@/lib/common/toast';
import { billing, type Product } from '@/lib/device/billing';

const ACCENT_OPTIONS = (Object.keys(ACCENTS) as AccentName[]).map((value) => ({ value, label: capitalise(value) }));

const loadShop = async (): Promise<{ products: Product[]; unlocked: boolean }> => ({
  products: await billing.getProducts(),
  unlocked: await billing.isUnlocked(),
});

async function restorePurchases(): Promise<void> {
  showToast({
    message: (await billing.restore()) ? 'Your purchase has been restored.' : 'No earlier purchase was found.',
  });
}

export function SupporterPage(): ReactNode {
  const chosen = usePreferences(({ accent }) => accent);
  const { value: shop, busy, error, reloadAfter } = useLoaded(loadShop);
  return (
    <Page title="Supporter">
      <Txt color="textSoft">
        Supporters can choose the app’s accent colour. Records, capture and export are always free.
      </Txt>
      <Banner text="This build takes no payment." />
      {!!error && <Banner tone="error" text={error} />}
      {shop?.unlocked && (
        <Section title="Accent colour">
          <ChoiceChips
            label="Accent colour"
            options={ACCENT_OPTIONS}
            value={chosen}
            onChange={(accent) => setPreferences({ accent })}
          />
        </Section>
      )}
      {shop?.unlocked === false && (
        <RowCard>
          {shop.products.map(({ id, kind, title, price }) => (
            <Row
              key={id}
              icon={kind === 'subscription' ? 'autorenew' : 'lock-open'}
              title={title}
              detail={price}
              onPress={() => reloadAfter(() => billing.purchase(id))}
            />
          ))}
        </RowCard>
      )}
      <Button look="neutral" label="Restore purchases" disabled={busy} onPress={() => reloadAfter(restorePurchases)} />
    </Page>
  );
}
