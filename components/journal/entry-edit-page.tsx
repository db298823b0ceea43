import { capitalise, fieldSchemas, JOURNAL_KINDS, type JournalKind } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TextField } from '@/components/fields/text-field';
import { CrisisNotice } from '@/components/mood/crisis-notice';
import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor } from '@/components/records/use-editor';
import { useMomentFormat } from '@/components/records/use-moment';
import { Column } from '@/components/ui/stack';
import { fieldErrors } from '@/lib/common/errors';
import { now } from '@/lib/device/clock';
import { createEntry, deleteEntry, findEntry, updateEntry, type JournalEntry } from '@/lib/journal/entries';
import { mentionsSelfHarm } from '@/lib/mood/crisis';

import { KIND_OPTIONS, KindChips } from './kinds';

function EntryEditor({ entry, kind = 'diary' }: { entry?: JournalEntry; kind?: JournalKind }): ReactNode {
  const { form, change, errors, save, apply } = useEditor(
    { kind: entry?.kind ?? kind, text: entry?.text ?? '' },
    (values) => fieldErrors(fieldSchemas.journal, values),
  );
  const formatMoment = useMomentFormat();
  const inCrisis = mentionsSelfHarm(form.text);
  return (
    <EditorPage
      noun="entry"
      isNew={!entry}
      subtitle={entry && `${capitalise(form.kind)} · ${formatMoment(entry.createdAt)}`}
      onSave={() =>
        save((tx) => (entry ? updateEntry(tx, entry.id, form) : createEntry(tx, form, now())), 'Entry saved')
      }
      onDelete={entry && (() => apply((tx) => deleteEntry(tx, entry.id), 'Entry deleted'))}
    >
      <Column gap="sm">
        <KindChips options={KIND_OPTIONS} value={form.kind} onChange={(chosen) => change({ kind: chosen })} />
        <TextField
          label="Text"
          hideLabel
          placeholder="What’s on your mind?"
          multiline
          autoFocus={!entry}
          // A page-high field would push the notice out of sight.
          style={[styles.text, !inCrisis && styles.tall]}
          value={form.text}
          error={errors.text}
          onChangeText={(text) => change({ text })}
        />
      </Column>
      {inCrisis && <CrisisNotice />}
    </EditorPage>
  );
}

/** A link may carry anything as its kind. */
export const EntryEditPage = ({ id, kind }: { id?: string; kind?: string }): ReactNode => (
  <WithRecord noun="entry" id={id} find={findEntry}>
    {(entry) => <EntryEditor entry={entry} kind={JOURNAL_KINDS.find((known) => known === kind)} />}
  </WithRecord>
);

const styles = StyleSheet.create((theme, runtime) => ({
  tall: { minHeight: runtime.screen.height * 0.55 },
  text: { lineHeight: theme.type.body.lineHeight },
}));
