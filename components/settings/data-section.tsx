import type { ReactNode } from 'react';

import { RowCard, Section } from '@/components/ui/card';
import { Banner } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useAction } from '@/components/ui/use-action';
import { deleteAllData } from '@/lib/backup/delete-all';
import { exportRecords } from '@/lib/backup/export';
import { formatWhen } from '@/lib/common/format';
import { openScreen, openTab } from '@/lib/common/navigation';
import { usePreferences } from '@/lib/common/preferences';
import { toWallTime, useToday } from '@/lib/device/clock';

export function DataSection(): ReactNode {
  const lastExportAt = usePreferences((preferences) => preferences.lastExportAt);
  const today = useToday();
  const exporting = useAction();
  const deleting = useAction();
  const error = exporting.error ?? deleting.error;
  const lastExport = lastExportAt ? `Last export: ${formatWhen(toWallTime(lastExportAt), today)}` : 'Never exported';
  return (
    <Section title="Your data">
      <Txt kind="detail">
        Signing in is not a backup. Your records are only on this device, so export them now and then.
      </Txt>
      {!!error && <Banner tone="error" text={error} />}
      <RowCard>
        <Row
          icon="file-download"
          title="Export"
          detail={exporting.busy ? 'Preparing the file…' : lastExport}
          end={null}
          onPress={() => exporting.run(exportRecords)}
        />
        <Row icon="restore" title="Restore from an export" onPress={() => openScreen('Restore')} />
        <Row
          icon="delete-outline"
          title="Delete all data"
          danger
          end={null}
          onPress={() => deleting.run(async () => (await deleteAllData()) && openTab('Today'))}
        />
      </RowCard>
    </Section>
  );
}
