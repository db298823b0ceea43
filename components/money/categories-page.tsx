import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { RowCard, Section } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useQuery } from '@/lib/db';
import { allCategories } from '@/lib/money/categories';

import { CategorySheet, type CategoryTarget } from './category-sheet';
import { DIRECTION_OPTIONS } from './directions';

export function CategoriesPage(): ReactNode {
  const all = useQuery(allCategories);
  const [editing, setEditing] = useState<CategoryTarget>();
  if (!all) return <Page title="Categories">{null}</Page>;
  return (
    <Page title="Categories">
      {DIRECTION_OPTIONS.map(({ value: direction, label }) => {
        const categories = all.filter((category) => category.direction === direction);
        const own = categories.filter(({ isDefault }) => !isDefault);
        const builtIn = categories.filter(({ isDefault }) => isDefault).map(({ name }) => name);
        const add = (
          <Button
            look="plain"
            icon="add"
            label="Add"
            aria-label={`Add ${direction} category`}
            onPress={() => setEditing({ direction })}
          />
        );
        return (
          <Section key={direction} title={label} action={add}>
            {own.length > 0 && (
              <RowCard>
                {own.map((category) => (
                  <Row key={category.id} title={category.name} onPress={() => setEditing({ direction, category })} />
                ))}
              </RowCard>
            )}
            <Txt kind="detail">{`Built in: ${builtIn.join(', ')}.`}</Txt>
          </Section>
        );
      })}
      {editing && <CategorySheet {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
