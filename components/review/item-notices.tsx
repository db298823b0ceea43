import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/notice';
import { Txt } from '@/components/ui/txt';
import type { NameField } from '@/lib/capture/items';
import { agreedNames, unknownNames, type Problems } from '@/lib/capture/problems';
import { likelyDuplicate } from '@/lib/capture/task-change';
import { formatWhen } from '@/lib/common/format';
import { useQuery } from '@/lib/db';

import type { ItemView } from './fields/spec';

function DuplicateNotice({ item: { fields, today } }: { item: ItemView }): ReactNode {
  const twin = useQuery(likelyDuplicate, fields.title ?? '');
  if (!twin) return null;
  const due = twin.dueAt ? ` (${formatWhen(twin.dueAt, today)})` : '';
  return <Banner tone="warning" text={`You already have an open task “${twin.title}”${due}.`} />;
}

type Props = { item: ItemView; problems: Problems; onCreate: (field: NameField) => void };

/** What the user should know about an item before saving it. */
export function ItemNotices({ item, problems, onCreate }: Props): ReactNode {
  const unknown = unknownNames(item, item.names);
  const nameIn = (field: NameField): string => `“${item.fields[field]?.trim()}”`;
  return (
    <>
      {Object.entries(problems)
        .filter(([name]) => !unknown.some((field) => field === name))
        .map(([name, problem]) => (
          <Txt key={name} kind="detail" color="danger">
            {problem}
          </Txt>
        ))}
      {unknown.map((field) => (
        <Banner
          key={field}
          tone="warning"
          text={`No ${field} is called ${nameIn(field)}${field === 'list' ? ', so it goes to Inbox' : ''}.`}
          action={{ label: `Create ${field}`, onPress: () => onCreate(field) }}
        />
      ))}
      {agreedNames(item).map((field) => (
        <Banner key={field} text={`Saving creates the ${field} ${nameIn(field)}.`} />
      ))}
      {item.unmatched !== undefined && (
        <Banner text={`No open task matches “${item.unmatched}”, so this is a new one.`} />
      )}
      {item.type === 'event' && !!item.fields.repeat && (
        <Banner tone="warning" text="An event happens once. To have this repeat, make it a task." />
      )}
      {item.type === 'task' && <DuplicateNotice item={item} />}
    </>
  );
}
