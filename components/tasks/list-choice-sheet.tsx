import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { useAction } from '@/components/ui/use-action';
import { useQuery, write } from '@/lib/db';
import { allLists, createList } from '@/lib/tasks/lists';

import { OptionSheet } from './choice-sheets';

type Choice = { id: string; name: string };
type Props = { title: string; value?: string; onChoose: (list: Choice) => void; onClose: () => void };

/** One of the lists, or a new one that is made on the spot. */
export function ListChoiceSheet({ title, value, onChoose, onClose }: Props): ReactNode {
  const lists: Choice[] = useQuery(allLists) ?? [];
  const [typed, setTyped] = useState('');
  const { busy, error, run } = useAction();
  const name = typed.trim();
  const make = (): void =>
    run(async () => {
      const id = await write((tx) => createList(tx, name));
      onClose();
      onChoose({ id, name });
    });
  return (
    <OptionSheet
      title={title}
      options={lists.map((list) => ({ value: list, label: list.name }))}
      value={lists.find(({ id }) => id === value)}
      onChoose={onChoose}
      onClose={onClose}
      footer={
        <>
          <TextField
            label="New list"
            submitBehavior="submit"
            value={typed}
            error={error}
            onChangeText={setTyped}
            onSubmitEditing={make}
          />
          {!!name && <Button label="Create list" disabled={busy} onPress={make} />}
        </>
      }
    />
  );
}
