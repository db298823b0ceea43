import type { Day, ParseContext } from '@voice-planner/language';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui/icon';
import type { CardFields, CardItem } from '@/lib/capture/items';
import type { Names } from '@/lib/capture/problems';

/** What showing an item needs besides the item. */
export type Surroundings = { names: Names; context: ParseContext; today: Day };
export type ItemView = CardItem & Surroundings;

export type EditorProps = {
  item: ItemView;
  /** To be spread on the editor's control. The sheet's title already shows the label. */
  field: { label: string; hideLabel: true; error?: string };
  change: (fields: CardFields) => void;
  /** Changes the item and closes the editor, for a choice that takes one tap. */
  choose: (fields: CardFields) => void;
  close: () => void;
};

/** How one field is shown on the card, and edited. */
export type FieldSpec = {
  label: string;
  icon?: IconName;
  /** Nothing while the field is empty. */
  text: (item: ItemView) => string | undefined;
  Editor: ComponentType<EditorProps>;
};
