import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/notice';
import { Txt } from '@/components/ui/txt';
import { isSameName, type CardItem, type NameField } from '@/lib/capture/items';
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

type Props = {
  item: ItemView;
  /** The kept items above this one. A name that several share is asked about once. */
  earlier: CardItem[];
  problems: Problems;
  onCreate: (field: NameField) => void;
};

/** What the user should know about an item before saving it. */
export function ItemNotices({ item, earlier, problems, onCreate }: Props): ReactNode {
  const unknown = unknownNames(item, item.names);
  const askedAbove = (field: NameField): boolean =>
    earlier.some(
      (other) => unknownNames(other, item.names).includes(field) && isSameName(other.fields[field], item.fields[field]),
    );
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
      {unknown
        .filter((field) => !askedAbove(field))
        .map((field) => (
          <Banner
            key={field}
            tone="warning"
            text={`No ${field} is called ${nameIn(field)}${field === 'list' ? ', so its tasks go to Inbox' : ''}.`}
            action={{ label: `Create ${field}`, onPress: () => onCreate(field) }}
          />
        ))}
      {agreedNames(item).map((field) => (
        <Banner key={field} text={`Saving creates the ${field} ${nameIn(field)}.`} />
      ))}
      {item.unmatched !== undefined &&
        // Most of a spoken plan is new, so there it is no surprise.
        (item.fields.plannedFor ? (
          <Txt kind="detail">A new task: no open one matches.</Txt>
        ) : (
          <Banner text={`No open task matches “${item.unmatched}”, so this is a new one.`} />
        ))}
      {item.type === 'event' && !!item.fields.repeat && (
        <Banner tone="warning" text="An event happens once. To have this repeat, make it a task." />
      )}
      {item.type === 'task' && <DuplicateNotice item={item} />}
    </>
  );
}
