import { capitalise } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { useQuery, type Db } from '@/lib/db';

import { useFirstValue } from './use-first-value';

type EditorProps = {
  /** What is edited, in lower case: "entry". */
  noun: string;
  isNew: boolean;
  subtitle?: string;
  onSave: () => void;
  onDelete?: () => void;
  children: ReactNode;
};

export function EditorPage({ noun, isNew, subtitle, onSave, onDelete, children }: EditorProps): ReactNode {
  return (
    <Page
      title={isNew ? `New ${noun}` : capitalise(noun)}
      subtitle={subtitle}
      actions={onDelete && <IconButton label={`Delete ${noun}`} icon="delete-outline" onPress={onDelete} />}
      footer={<Button label="Save" onPress={onSave} />}
    >
      {children}
    </Page>
  );
}

/** Stands in for a record's page while it loads, and when a link names one that is gone. */
export function AbsentRecord({ noun, gone }: { noun: string; gone: boolean }): ReactNode {
  return (
    <Page title={capitalise(noun)}>
      {gone && <EmptyState icon="search-off" title={`This ${noun} is gone`} text="It may have been deleted." />}
    </Page>
  );
}

type LoaderProps<T> = {
  noun: string;
  /** Left out for a new record. */
  id: string | undefined;
  find: (db: Db, id: string) => Promise<T | null>;
  children: (record: T | undefined) => ReactNode;
};

export function WithRecord<T>({ noun, id, find, children }: LoaderProps<T>): ReactNode {
  const stored = useQuery(find, id ?? '');
  // The editor stays once it has opened, so that deleting the record can still close it.
  const found = useFirstValue(stored);
  return !id || found ? children(found) : <AbsentRecord noun={noun} gone={stored === null} />;
}
