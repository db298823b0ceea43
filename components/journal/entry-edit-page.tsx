import { fieldSchemas, type JournalKind } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceField } from '@/components/fields/choice-fields';
import { TextField } from '@/components/fields/text-field';
import { CrisisNotice } from '@/components/mood/crisis-notice';
import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor } from '@/components/records/use-editor';
import { useMomentFormat } from '@/components/records/use-moment';
import { fieldErrors } from '@/lib/common/errors';
import { now } from '@/lib/device/clock';
import { createEntry, deleteEntry, findEntry, updateEntry, type JournalEntry } from '@/lib/journal/entries';
import { mentionsSelfHarm } from '@/lib/mood/crisis';

import { KIND_OPTIONS } from './kinds';

function EntryEditor({ entry, kind = 'diary' }: { entry?: JournalEntry; kind?: JournalKind }): ReactNode {
  const { form, change, errors, save, apply } = useEditor(
    { kind: entry?.kind ?? kind, text: entry?.text ?? '' },
    (values) => fieldErrors(fieldSchemas.journal, values),
  );
  const formatMoment = useMomentFormat();
  return (
    <EditorPage
      noun="entry"
      isNew={!entry}
      subtitle={entry && formatMoment(entry.createdAt)}
      onSave={() =>
        save((tx) => (entry ? updateEntry(tx, entry.id, form) : createEntry(tx, form, now())), 'Entry saved')
      }
      onDelete={entry && (() => apply((tx) => deleteEntry(tx, entry.id), 'Entry deleted'))}
    >
      <ChoiceField
        label="Kind"
        options={KIND_OPTIONS}
        value={form.kind}
        error={errors.kind && 'Choose a kind.'}
        onChange={(chosen) => change({ kind: chosen })}
      />
      <TextField
        label="Text"
        multiline
        autoFocus={!entry}
        style={styles.text}
        value={form.text}
        error={errors.text}
        onChangeText={(text) => change({ text })}
      />
      {mentionsSelfHarm(form.text) && <CrisisNotice />}
    </EditorPage>
  );
}

export const EntryEditPage = ({ id, kind }: { id?: string; kind?: JournalKind }): ReactNode => (
  <WithRecord noun="entry" id={id} find={findEntry}>
    {(entry) => <EntryEditor entry={entry} kind={kind} />}
  </WithRecord>
);

const styles = StyleSheet.create((theme, runtime) => ({
  text: { minHeight: runtime.screen.height * 0.55, lineHeight: theme.type.body.lineHeight },
}));
