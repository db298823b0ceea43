import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, RowCard, Section } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Row, SwitchRow } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { showError } from '@/lib/common/errors';
import { formatWhen } from '@/lib/common/format';
import { setPreferences, usePreferences } from '@/lib/common/preferences';
import { toWallTime, useToday } from '@/lib/device/clock';
import { links } from '@/lib/device/links';
import { useLastPress } from '@/lib/shortcut/last-press';

import { GUIDES, LINK_EXAMPLES } from './guides';

export function ShortcutPage(): ReactNode {
  const { stopAfterPause, listenOnOpen } = usePreferences();
  const lastPress = useLastPress((press) => press.at);
  const today = useToday();
  const url = links.captureUrl();
  return (
    <Page title="Shortcut">
      <Card>
        <Inline gap="md">
          <IconBadge name="bolt" />
          <Column gap="none" grow>
            <Txt kind="strong">One press, and it is listening</Txt>
            <Txt kind="detail">A second press stops it.</Txt>
          </Column>
        </Inline>
        <Button label="Test it" icon="mic" onPress={() => links.open(url).catch(showError)} />
        <Txt kind="detail" center>
          {lastPress
            ? `Link last arrived: ${formatWhen(toWallTime(lastPress), today)}`
            : 'The link has not arrived yet.'}
        </Txt>
      </Card>
      <Section title="Set up a button">
        <RowCard>
          {GUIDES.map((guide) => (
            <Row key={guide.title} {...guide} />
          ))}
        </RowCard>
      </Section>
      <Section title="Options">
        <RowCard>
          <SwitchRow
            title="Stop after a pause"
            detail="A capture that the button starts ends when you stop talking."
            value={stopAfterPause}
            onChange={(value) => setPreferences({ stopAfterPause: value })}
          />
          {/* Every iPhone button can run the Capture action itself. */}
          {Platform.OS !== 'ios' && (
            <SwitchRow
              title="Listen when the app opens"
              detail="For a key that can only open an app. These captures always wait for your review."
              value={listenOnOpen}
              onChange={(value) => setPreferences({ listenOnOpen: value })}
            />
          )}
        </RowCard>
      </Section>
      <Section title="Links">
        <Card>
          {LINK_EXAMPLES.map(({ query, does }) => (
            <Column key={query} gap="none">
              <Txt>{does}</Txt>
              <Txt kind="detail" selectable>
                {url + query}
              </Txt>
            </Column>
          ))}
        </Card>
      </Section>
    </Page>
  );
}
