import { useState, type ReactNode } from 'react';

import { RecordList, usePaging } from '@/components/records/record-list';
import { useDraft } from '@/components/records/use-editor';
import { useMomentFormat } from '@/components/records/use-moment';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { now } from '@/lib/device/clock';
import { moodFieldsOf, moodFormErrors, moodFormOf } from '@/lib/mood/mood-form';
import { createMood, findMood, MOOD_NAMES, recentMoods } from '@/lib/mood/moods';
import { storeSupport } from '@/lib/mood/support';

import { MoodFields } from './mood-fields';
import { moodFace } from './mood-picker';
import { MoodTrend } from './mood-trend';
import { SupportMessage } from './support-message';

/** The form, which gives way to the supportive message after a save. */
function CheckIn(): ReactNode {
  const draft = useDraft(moodFormOf(), moodFormErrors);
  useLeaveGuard(draft.changed);
  const [savedId, setSavedId] = useState('');
  const saved = useQuery(findMood, savedId);

  async function submit(): Promise<void> {
    let id = '';
    if (!(await draft.save(async (tx) => (id = await createMood(tx, moodFieldsOf(draft.form), now())), 'Mood saved')))
      return;
    draft.reset();
    setSavedId(id);
    await storeSupport(id);
  }

  if (saved && savedId) {
    return (
      <>
        <SupportMessage text={saved.supportText ?? 'Saved. A few words are on their way…'} />
        <Button look="tinted" label="Log another mood" onPress={() => setSavedId('')} />
      </>
    );
  }
  return (
    <Column>
      <MoodFields draft={draft} />
      <Button label="Save" onPress={submit} />
    </Column>
  );
}

export function MoodPage(): ReactNode {
  const [limit, more] = usePaging();
  const moods = useQuery(recentMoods, limit);
  const formatMoment = useMomentFormat();
  return (
    <Page title="Mood" scroll={false}>
      <RecordList
        records={moods}
        onEnd={more}
        header={
          <>
            <CheckIn />
            <MoodTrend />
            <Txt kind="section">History</Txt>
          </>
        }
        row={({ id, level, tags, note, loggedAt }) => (
          <Row
            icon={moodFace(level)}
            title={[MOOD_NAMES[level - 1], note].filter(Boolean).join(' · ')}
            lines={2}
            detail={[formatMoment(loggedAt), tags.join(', ')].filter(Boolean).join(' · ')}
            onPress={() => openScreen('MoodEdit', { id })}
          />
        )}
        empty={<EmptyState icon="mood" title="No moods yet" text="Pick a face above, or say “feeling good today”." />}
      />
    </Page>
  );
}
