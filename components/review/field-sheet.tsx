import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { CardFields, FieldName } from '@/lib/capture/items';
import { problemsOf } from '@/lib/capture/problems';

import { FIELDS } from './fields/layout';
import type { ItemView } from './fields/spec';

type Props = { item: ItemView; field: FieldName; onChange: (fields: CardFields) => void; onClose: () => void };

/** The editor of one field. Each change reaches the card at once, so closing it in any way loses nothing. */
export function FieldSheet({ item, field, onChange, onClose }: Props): ReactNode {
  const { label, Editor } = FIELDS[field];
  function choose(fields: CardFields): void {
    onChange(fields);
    onClose();
  }
  return (
    <Sheet title={label} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Editor
        item={item}
        field={{ label, hideLabel: true, error: problemsOf(item, item.names)[field] }}
        change={onChange}
        choose={choose}
        close={onClose}
      />
    </Sheet>
  );
}
