import { capitalise, type JournalKind } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { RecordList, usePaging } from '@/components/records/record-list';
import { useMomentFormat } from '@/components/records/use-moment';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column } from '@/components/ui/stack';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { searchEntries } from '@/lib/journal/entries';

import { KIND_ICONS, KIND_OPTIONS, KindChips } from './kinds';

export function JournalPage(): ReactNode {
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<JournalKind | null>(null);
  const [limit, more] = usePaging();
  const entries = useQuery(searchEntries, search, kind, limit);
  const formatMoment = useMomentFormat();
  const add = (): void => openScreen('JournalEdit', { kind: kind ?? undefined });
  return (
    <Page
      title="Journal"
      scroll={false}
      actions={<IconButton label="New entry" icon="add" color="accentText" onPress={add} />}
    >
      <RecordList
        records={entries}
        onEnd={more}
        header={
          <Column gap="sm">
            <TextField
              label="Search the journal"
              hideLabel
              placeholder="Search"
              inputMode="search"
              autoCorrect={false}
              maxLength={200}
              value={search}
              onChangeText={setSearch}
            />
            <KindChips options={[{ value: null, label: 'All' }, ...KIND_OPTIONS]} value={kind} onChange={setKind} />
          </Column>
        }
        row={(entry) => (
          <Row
            icon={KIND_ICONS[entry.kind]}
            title={entry.text.replace(/\s+/g, ' ')}
            lines={3}
            detail={`${capitalise(entry.kind)} · ${formatMoment(entry.createdAt)}`}
            end={null}
            onPress={() => openScreen('JournalEdit', { id: entry.id })}
          />
        )}
        empty={
          kind || search.trim() ? (
            <EmptyState icon="search-off" title="No entries match" text="Try fewer words, or another kind." />
          ) : (
            <EmptyState
              icon="auto-stories"
              title="No entries yet"
              text="Write one here, or say “dear diary, today was a good day”."
              action={{ label: 'Write an entry', onPress: add }}
            />
          )
        }
      />
    </Page>
  );
}
