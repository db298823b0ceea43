import { REVIEW_BELOW, type ItemType, type Setting } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { editItem, flipTime, TYPE_NAMES, type CardItem, type FieldName, type NameField } from '@/lib/capture/items';
import { problemsOf, unknownNames } from '@/lib/capture/problems';
import { retype } from '@/lib/capture/retype';
import { asNewTask } from '@/lib/capture/task-change';

import { ChangePreview } from './change-preview';
import { FieldChips } from './field-chips';
import type { Surroundings } from './fields/spec';
import { Headline } from './headline';
import { ItemNotices } from './item-notices';
import { TypeButton, TypeQuestion } from './type-choice';

type Props = {
  item: CardItem;
  earlier: CardItem[];
  surroundings: Surroundings;
  setting: Setting;
  showHeard: boolean;
  onChange: (item: CardItem) => void;
  onEdit: (field: FieldName) => void;
  onCreate: (field: NameField) => void;
  children?: ReactNode;
};

/** One proposed record. */
export function ItemCard({
  item,
  earlier,
  surroundings,
  setting,
  showHeard,
  onChange,
  onEdit,
  onCreate,
  children,
}: Props): ReactNode {
  const view = { ...item, ...surroundings };
  const problems = problemsOf(item, surroundings.names);
  const doubts = [...(item.unsure ?? []), ...unknownNames(item, surroundings.names)];
  const flagged = item.confidence < REVIEW_BELOW;
  const chooseType = (type: ItemType): void => onChange(retype(item, type, setting));
  return (
    <Card role="group" aria-label={`${TYPE_NAMES[item.type]} item`} style={[styles.card, flagged && styles.flagged]}>
      <Column gap="none">
        <Inline spread style={styles.top}>
          <TypeButton value={item.type} onChoose={chooseType} />
          <IconButton
            label="Drop this item"
            icon="remove-circle-outline"
            onPress={() => onChange({ ...item, dropped: true, edited: true })}
          />
        </Inline>
        {item.type === 'task_change' ? (
          <ChangePreview
            item={view}
            onEdit={onEdit}
            onPick={(taskId) => onChange(editItem(item, { taskId }))}
            onNewTask={() => onChange(asNewTask(item, setting))}
          />
        ) : (
          <Headline item={view} doubts={doubts} onEdit={onEdit} />
        )}
        {item.type === 'task' &&
          item.fields.subtasks?.map((title, index) => (
            <Inline key={index} style={styles.subtask}>
              <Icon name="radio-button-unchecked" size={16} color="outline" />
              <Txt>{title}</Txt>
            </Inline>
          ))}
        <FieldChips
          item={view}
          problems={problems}
          doubts={doubts}
          onOpen={onEdit}
          onFlip={() => onChange(flipTime(item))}
        />
      </Column>
      <ItemNotices item={view} earlier={earlier} problems={problems} onCreate={onCreate} />
      {flagged && <TypeQuestion value={item.type} onChoose={chooseType} />}
      {children}
      {showHeard && !!item.heard && (
        <Txt kind="detail" numberOfLines={2}>
          “{item.heard.text}”
        </Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingTop: theme.space.xs, paddingBottom: theme.space.md, gap: theme.space.sm },
  flagged: { borderColor: theme.colors.warning },
  top: { marginRight: -theme.space.md },
  subtask: { marginBottom: theme.space.sm },
}));
