import { nameSchema, type Direction } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { useDraft } from '@/components/records/use-editor';
import { useFirstValue } from '@/components/records/use-first-value';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { fieldErrors } from '@/lib/common/errors';
import { useQuery } from '@/lib/db';
import {
  allCategories,
  createCategory,
  deleteCategory,
  nameClash,
  renameCategory,
  type Category,
} from '@/lib/money/categories';

export type CategoryTarget = { direction: Direction; category?: Category };

/** Adds a category, or renames or deletes one. `onClose` gets the name that was saved, if any. */
export function CategorySheet({
  direction,
  category,
  onClose,
}: CategoryTarget & { onClose: (saved?: string) => void }): ReactNode {
  const all = useFirstValue(useQuery(allCategories)) ?? [];
  const { form, change, errors, save, apply } = useDraft({ name: category?.name ?? '' }, ({ name }) => ({
    name: fieldErrors(nameSchema, name)[''] ?? nameClash(all, { id: category?.id, direction, name }),
  }));
  const name = form.name.trim();
  const submit = (): unknown =>
    save(
      (tx) => (category ? renameCategory(tx, category, name) : createCategory(tx, direction, name)),
      `Saved “${name}”`,
    ).then((done) => done && onClose(name));
  const remove = (gone: Category): unknown =>
    apply((tx) => deleteCategory(tx, gone), `Deleted “${gone.name}”. Its transactions are now in Other.`).then(
      (done) => done && onClose(),
    );
  return (
    <Sheet title={category ? 'Category' : `New ${direction} category`} onClose={() => onClose()}>
      <TextField
        label="Category name"
        autoFocus
        value={form.name}
        error={errors.name}
        onChangeText={(typed) => change({ name: typed })}
        onSubmitEditing={submit}
      />
      <Button label="Save category" onPress={submit} />
      {category && <Button label="Delete category" look="danger" onPress={() => remove(category)} />}
    </Sheet>
  );
}
