import { FlashList } from '@shopify/flash-list';
import { dayOf } from '@voice-planner/language';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { Banner, EmptyState } from '@/components/ui/notice';
import { Page, useListPadding } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { showError } from '@/lib/common/errors';
import { formatDay, formatTime, formatWhen } from '@/lib/common/format';
import { showToast } from '@/lib/common/toast';
import { toWallTime, useClock, useToday } from '@/lib/device/clock';
import { onForeground } from '@/lib/device/foreground';
import { healthStore } from '@/lib/device/health';
import type { SymptomSample } from '@/lib/device/health-types';
import { connectHealth, HEALTH_DAYS, refreshSymptoms, useHealth } from '@/lib/health/symptoms';

const PRIVACY = 'Health data is only read. It is never uploaded, exported or backed up.';

function SymptomRow({ sample, first, last }: { sample: SymptomSample; first: boolean; last: boolean }): ReactNode {
  const today = useToday();
  const [start, end] = [toWallTime(sample.start), toWallTime(sample.end)];
  const until = dayOf(end) === dayOf(start) ? formatTime(end.slice(11)) : formatWhen(end, today);
  const hours = formatTime(start.slice(11)) + (end === start ? '' : ` – ${until}`);
  return (
    <View>
      {first && (
        <Txt kind="section" style={styles.day}>
          {formatDay(dayOf(start), today)}
        </Txt>
      )}
      <CardSlice first={first} last={last}>
        <Row title={sample.type} detail={[sample.severity, hours].filter(Boolean).join(' · ')} />
      </CardSlice>
    </View>
  );
}

/** A phone that has been asked before shows no prompt, and the button would seem dead. */
async function connect(): Promise<void> {
  await connectHealth();
  const { state, failed } = useHealth.getState();
  if (state !== 'connected' && !failed) showToast({ message: 'There is still nothing that the app may read.' });
}

function Status(): ReactNode {
  const { state, days, failed } = useHealth();
  const { help, requestAccess, openSettings } = healthStore;
  const off = state !== 'loading' && state !== 'connected';
  const retry = { label: 'Try again', onPress: refreshSymptoms };
  return (
    <Column>
      {failed && <Banner tone="warning" text="Health data could not be read just now." action={retry} />}
      {state === 'loading' && !failed && <ActivityIndicator aria-label="Reading health data" />}
      {off && <EmptyState icon="favorite-border" title="Health access is off" text={help[state]} />}
      {off && (
        <Button label="Connect health data" disabled={!requestAccess} onPress={() => connect().catch(showError)} />
      )}
      {off && openSettings && (
        <Button look="plain" label="Open settings" onPress={() => openSettings().catch(showError)} />
      )}
      {state === 'connected' && !days.length && (
        <EmptyState
          icon="favorite-border"
          title={`No symptoms in the last ${HEALTH_DAYS} days`}
          text="What you log in your health app shows here."
        />
      )}
    </Column>
  );
}

function SmallPrint(): ReactNode {
  const connected = useHealth((health) => health.state === 'connected');
  return (
    <Txt kind="detail" center style={styles.smallPrint}>
      {[connected && healthStore.help.connected, PRIVACY].filter(Boolean).join(' ')}
    </Txt>
  );
}

export function HealthPage(): ReactNode {
  const days = useHealth((health) => health.days);
  const clock = useClock();
  const padding = useListPadding();
  useEffect(() => {
    void refreshSymptoms();
    return onForeground(refreshSymptoms);
  }, [clock]);
  const rows = days.flatMap(({ samples }) =>
    samples.map((sample, place) => ({ sample, first: place === 0, last: place === samples.length - 1 })),
  );
  return (
    <Page title="Health" subtitle={`The last ${HEALTH_DAYS} days`} scroll={false}>
      <FlashList
        data={rows}
        keyExtractor={({ sample }) => sample.id}
        renderItem={({ item }) => <SymptomRow {...item} />}
        ListHeaderComponent={Status}
        ListFooterComponent={SmallPrint}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
      />
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  smallPrint: { paddingTop: theme.space.page },
  day: { paddingTop: theme.space.page, paddingBottom: theme.space.sm },
}));
