import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/notice';
import type { NameField } from '@/lib/capture/items';
import { likelyDuplicate } from '@/lib/capture/task-change';
import { formatWhen } from '@/lib/common/format';
import { useQuery } from '@/lib/db';

import type { ItemView } from './fields/spec';

export function UnknownName({
  item,
  field,
  onCreate,
}: {
  item: ItemView;
  field: NameField;
  onCreate: () => void;
}): ReactNode {
  const name = item.fields[field]?.trim();
  return item.create?.includes(field) ? (
    <Banner text={`Saving creates the ${field} “${name}”.`} />
  ) : (
    <Banner
      tone="warning"
      text={`No ${field} is called “${name}”${field === 'list' ? ', so it goes to Inbox' : ''}.`}
      action={{ label: `Create ${field}`, onPress: onCreate }}
    />
  );
}

export function DuplicateNotice({ item: { fields, today } }: { item: ItemView }): ReactNode {
  const twin = useQuery(likelyDuplicate, fields.title ?? '');
  if (!twin) return null;
  const due = twin.dueAt ? ` (${formatWhen(twin.dueAt, today)})` : '';
  return <Banner tone="warning" text={`You already have an open task “${twin.title}”${due}.`} />;
}
