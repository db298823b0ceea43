import { moodMentionsSelfHarm } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/fields/field';
import { TextField } from '@/components/fields/text-field';
import type { Draft } from '@/components/records/use-editor';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useSession } from '@/lib/api/session';
import { moodFieldsOf, SUGGESTED_TAGS, type MoodForm } from '@/lib/mood/mood-form';

import { CrisisNotice } from './crisis-notice';
import { MoodPicker } from './mood-picker';

export function MoodFields({ draft: { form, change, errors } }: { draft: Draft<MoodForm> }): ReactNode {
  const signedIn = useSession(({ session }) => !!session);
  const [ownShown, setOwnShown] = useState(!!form.ownTags);
  const toggle = (tag: string): void =>
    change({ tags: form.tags.includes(tag) ? form.tags.filter((other) => other !== tag) : [...form.tags, tag] });
  return (
    <>
      <Field label="How do you feel?" error={errors.level}>
        <MoodPicker value={form.level} onChange={(level) => change({ level })} />
      </Field>
      <ChipRow role="group" aria-label="Tags">
        {SUGGESTED_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            aria-checked={form.tags.includes(tag)}
            look={form.tags.includes(tag) ? 'chosen' : 'neutral'}
            label={tag}
            onPress={() => toggle(tag)}
          />
        ))}
        {!ownShown && (
          <Chip look="tinted" icon="add" label="Tag" aria-label="Add a tag" onPress={() => setOwnShown(true)} />
        )}
      </ChipRow>
      {ownShown && (
        <TextField
          label="Your own tags"
          hint="Put commas between them."
          autoCapitalize="none"
          autoFocus={!form.ownTags}
          value={form.ownTags}
          error={errors.tags}
          onChangeText={(ownTags) => change({ ownTags })}
        />
      )}
      <TextField
        label="Note"
        hint={`${signedIn ? 'Your' : 'When you are signed in, your'} mood, tags and note are sent to the server for a supportive reply, and are not kept there.`}
        multiline
        style={styles.note}
        value={form.note}
        error={errors.note}
        onChangeText={(note) => change({ note })}
      />
      {moodMentionsSelfHarm(moodFieldsOf(form)) && <CrisisNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
});
