import { CRISIS_MESSAGE } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor } from '@/components/records/use-editor';
import { useMomentFormat } from '@/components/records/use-moment';
import { moodFieldsOf, moodFormErrors, moodFormOf } from '@/lib/mood/mood-form';
import { deleteMood, findMood, updateMood, type Mood } from '@/lib/mood/moods';
import { storeSupport } from '@/lib/mood/support';

import { KindWords } from './kind-words';
import { MoodFields } from './mood-fields';

function MoodEditor({ mood: { id, loggedAt, supportText, ...fields } }: { mood: Mood }): ReactNode {
  const draft = useEditor(moodFormOf(fields), moodFormErrors);
  const formatMoment = useMomentFormat();
  async function submit(): Promise<void> {
    if (await draft.save((tx) => updateMood(tx, id, moodFieldsOf(draft.form)), 'Mood saved')) await storeSupport(id);
  }
  return (
    <EditorPage
      noun="mood"
      isNew={false}
      subtitle={formatMoment(loggedAt)}
      onSave={submit}
      onDelete={() => draft.apply((tx) => deleteMood(tx, id), 'Mood deleted')}
    >
      <MoodFields draft={draft} />
      {/* The fields show the crisis message themselves. */}
      {!!supportText && supportText !== CRISIS_MESSAGE && <KindWords text={supportText} />}
    </EditorPage>
  );
}

export const MoodEditPage = ({ id }: { id: string }): ReactNode => (
  <WithRecord noun="mood" id={id} find={findMood}>
    {(mood) => mood && <MoodEditor mood={mood} />}
  </WithRecord>
);
