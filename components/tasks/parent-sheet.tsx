import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useQuery } from '@/lib/db';
import { possibleParents } from '@/lib/tasks/queries';
import type { Task } from '@/lib/tasks/tasks';

const SHOWN = 20;

type Props = {
  id: string;
  listId: string;
  hasParent: boolean;
  onChoose: (parent: Task | null) => void;
  onClose: () => void;
};

export function ParentSheet({ id, listId, hasParent, onChoose, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  const parents = useQuery(possibleParents, SHOWN, id, listId, text);
  function choose(parent: Task | null): void {
    onClose();
    onChoose(parent);
  }
  return (
    <Sheet title="Subtask of" onClose={onClose}>
      {hasParent && <Button look="tinted" label="Make it a task of its own" onPress={() => choose(null)} />}
      <TextField
        label="Find a task"
        hideLabel
        placeholder="Find a task in any list"
        value={text}
        onChangeText={setText}
      />
      {parents?.length === 0 && (
        <Txt kind="detail">{text.trim() ? 'No open task has those words.' : 'This list has no other open task.'}</Txt>
      )}
      {!!parents?.length && (
        <RowCard>
          {parents.map((parent) => (
            <Row key={parent.id} title={parent.title} lines={2} end={null} onPress={() => choose(parent)} />
          ))}
        </RowCard>
      )}
    </Sheet>
  );
}
