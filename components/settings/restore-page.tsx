import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Txt } from '@/components/ui/txt';
import { useAction } from '@/components/ui/use-action';
import { MAX_FILE_MB } from '@/lib/backup/format';
import { readExport, type Export } from '@/lib/backup/read-export';
import { previewRestore, restore, totalOf, type Added } from '@/lib/backup/restore';
import { recordTables } from '@/lib/backup/tables';
import { countOf } from '@/lib/common/format';
import { openTab } from '@/lib/common/navigation';
import { showToast } from '@/lib/common/toast';
import { files } from '@/lib/device/files';

export function RestorePage(): ReactNode {
  const [preview, setPreview] = useState<{ exported: Export; added: Added }>();
  const [progress, setProgress] = useState<{ label: string; done: number; total: number }>();
  const screen = useNavigation();
  const { busy, error, run } = useAction();
  const showProgress = (label: string) => (done: number, total: number) => {
    setProgress({ label, done, total });
    return new Promise<void>((resume) => setTimeout(resume));
  };

  async function choose(): Promise<void> {
    setProgress(undefined);
    const file = await files.pick();
    if (!file) return;
    setPreview(undefined);
    const onProgress = showProgress('Checking the file…');
    await onProgress(0, 1);
    const exported = await readExport(file, onProgress);
    setPreview({ exported, added: await previewRestore(exported) });
  }

  async function confirm(exported: Export): Promise<void> {
    const added = await restore(exported, showProgress('Restoring…'));
    showToast({ message: `Restored ${countOf(totalOf(added), 'record')}.` });
    // The user may have gone on to something else while it ran.
    if (screen.isFocused()) openTab('Today');
  }

  const ready = preview && totalOf(preview.added) > 0 ? preview : undefined;
  return (
    <Page
      title="Restore"
      footer={ready && <Button label="Restore" disabled={busy} onPress={() => run(() => confirm(ready.exported))} />}
    >
      <Txt color="textSoft">
        Restoring adds the records that this device lacks, and changes none that it has. A file may be up to{' '}
        {MAX_FILE_MB} MB.
      </Txt>
      <Button look="tinted" icon="folder-open" label="Choose a file" disabled={busy} onPress={() => run(choose)} />
      {!!error && <Banner tone="error" text={`${error} Your records are as they were.`} />}
      {busy && progress && (
        <Card>
          <Txt kind="label">{progress.label}</Txt>
          <ProgressBar {...progress} />
        </Card>
      )}
      {preview && !ready && <Banner text="Everything in this file is already here." />}
      {ready && (
        <Card>
          <Txt kind="section">This will add</Txt>
          {recordTables.map(
            ([key, { names }]) => !!ready.added[key] && <Txt key={key}>{countOf(ready.added[key], ...names)}</Txt>,
          )}
        </Card>
      )}
    </Page>
  );
}
