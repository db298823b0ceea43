import { AUTO_SAVE_FROM } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { SyncSettings } from '@/components/device-sync/sync-settings';
import { RowCard, Section } from '@/components/ui/card';
import { ChoiceChips, type Option } from '@/components/ui/chip';
import { Page } from '@/components/ui/page';
import { Row, SwitchRow } from '@/components/ui/row';
import { openScreen } from '@/lib/common/navigation';
import { setPreferences, usePreferences, type Preferences } from '@/lib/common/preferences';

import { AccountSection } from './account-section';
import { DataSection } from './data-section';

const THEMES: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsPage(): ReactNode {
  const preferences = usePreferences();
  return (
    <Page title="Settings">
      <AccountSection />
      <Section title="Capture">
        <RowCard>
          <Row
            icon="touch-app"
            title="Shortcut button"
            detail="One press, and it is listening."
            onPress={() => openScreen('Shortcut')}
          />
          <SwitchRow
            icon="bolt"
            title="Auto-save when confident"
            detail={`Skips the Review card when every item is at least ${Math.round(AUTO_SAVE_FROM * 100)}% sure.`}
            value={preferences.autoSave}
            onChange={(autoSave) => setPreferences({ autoSave })}
          />
        </RowCard>
      </Section>
      <Section title="Money">
        <RowCard>
          <Row icon="payments" title="Currency" detail={preferences.currency} onPress={() => openScreen('Currency')} />
        </RowCard>
      </Section>
      <SyncSettings />
      <Section title="Appearance">
        <ChoiceChips
          label="Theme"
          options={THEMES}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
        />
        <RowCard>
          <Row
            icon="favorite-border"
            title="Supporter"
            detail="Choose an accent colour."
            onPress={() => openScreen('Supporter')}
          />
        </RowCard>
      </Section>
      <DataSection />
    </Page>
  );
}
