import { REVIEW_BELOW, type ItemType, type Setting } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Banner } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import {
  agreeToCreate,
  editItem,
  flipTime,
  TYPE_NAMES,
  type CardFields,
  type CardItem,
  type FieldName,
} from '@/lib/capture/items';
import { agreedNames, problemsOf, unknownNames } from '@/lib/capture/problems';
import { retype } from '@/lib/capture/retype';
import { asNewTask } from '@/lib/capture/task-change';

import { ChangePreview } from './change-preview';
import { FieldChips, fieldLabel } from './field-chips';
import { FIELDS, layoutOf } from './fields/layout';
import type { Surroundings } from './fields/spec';
import { DuplicateNotice, UnknownName } from './item-notices';
import { TYPE_ICONS, TypeChoice } from './type-choice';

type Props = {
  item: CardItem;
  surroundings: Surroundings;
  setting: Setting;
  /** Off when the item's words are the whole transcript, which is just above. */
  showHeard: boolean;
  /** An item that the user has just added opens with its editor. */
  justAdded: boolean;
  onChange: (item: CardItem) => void;
};

/** One proposed record. */
export function ItemCard({ item, surroundings, setting, showHeard, justAdded, onChange }: Props): ReactNode {
  const { headline } = layoutOf(item);
  const [open, setOpen] = useState<FieldName | 'record-type' | undefined>(justAdded ? headline : undefined);
  const view = { ...item, ...surroundings };
  const problems = problemsOf(item, surroundings.names);
  const unknown = unknownNames(item, surroundings.names);
  const doubts = [...(item.unsure ?? []), ...unknown];
  const flagged = item.confidence < REVIEW_BELOW;
  const typeName = TYPE_NAMES[item.type];

  const close = (): void => setOpen(undefined);
  const change = (fields: CardFields): void => onChange(editItem(item, fields));
  function choose(fields: CardFields): void {
    change(fields);
    close();
  }
  function chooseType(type: ItemType): void {
    onChange(retype(item, type, setting));
    close();
  }

  function renderHeadline(text = FIELDS[headline].text(view)): ReactNode {
    const guessed = !!text && doubts.includes(headline);
    const label = fieldLabel(headline, text, guessed);
    return (
      <Tap aria-label={label} style={styles.headline} onPress={() => setOpen(headline)}>
        <Inline>
          <Txt kind={headline === 'text' ? 'body' : 'section'} role="none" color={text ? 'text' : 'textSoft'}>
            {text || label}
          </Txt>
          {guessed && <Icon name="help-outline" size={18} color="warning" />}
        </Inline>
      </Tap>
    );
  }

  function renderEditor(name: FieldName): ReactNode {
    const { label, Editor } = FIELDS[name];
    return (
      <Sheet title={label} onClose={close} footer={<Button label="Done" onPress={close} />}>
        <Editor item={view} field={{ label, hideLabel: true, error: problems[name] }} change={change} choose={choose} />
      </Sheet>
    );
  }

  return (
    <Card role="group" aria-label={`${typeName} item`} style={[styles.card, flagged && styles.flagged]}>
      <Column gap="none">
        <Inline spread style={styles.top}>
          <Tap aria-label={`Type: ${typeName}`} onPress={() => setOpen('record-type')}>
            <Inline gap="xs">
              <Icon name={TYPE_ICONS[item.type]} size={18} color="accentText" />
              <Txt kind="label" color="accentText">
                {typeName}
              </Txt>
              <Icon name="expand-more" size={18} color="accentText" />
            </Inline>
          </Tap>
          <IconButton
            label="Drop this item"
            icon="remove-circle-outline"
            onPress={() => onChange({ ...item, dropped: true, edited: true })}
          />
        </Inline>
        {item.type === 'task_change' ? (
          <Column gap="xs" style={styles.change}>
            <ChangePreview
              item={view}
              headline={renderHeadline}
              onPick={(taskId) => change({ taskId })}
              onNewTask={() => onChange(asNewTask(item, setting))}
            />
          </Column>
        ) : (
          renderHeadline()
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
          onOpen={setOpen}
          onFlip={() => onChange(flipTime(item))}
        />
      </Column>
      {Object.entries(problems)
        .filter(([name]) => !unknown.some((field) => field === name))
        .map(([name, problem]) => (
          <Txt key={name} kind="detail" color="danger">
            {problem}
          </Txt>
        ))}
      {[...unknown, ...agreedNames(item)].map((field) => (
        <UnknownName key={field} item={view} field={field} onCreate={() => onChange(agreeToCreate(item, field))} />
      ))}
      {item.unmatched !== undefined && (
        <Banner text={`No open task matches “${item.unmatched}”, so this is a new one.`} />
      )}
      {item.type === 'task' && <DuplicateNotice item={view} />}
      {flagged && (
        <Column gap="none">
          <Inline gap="xs">
            <Icon name="warning-amber" size={18} color="warning" />
            <Txt kind="label" color="warning">
              Check this one. What is it?
            </Txt>
          </Inline>
          <TypeChoice everydayOnly value={item.type} onChange={chooseType} />
        </Column>
      )}
      {showHeard && !!item.heard && (
        <Txt kind="detail" numberOfLines={2}>
          “{item.heard.text}”
        </Txt>
      )}
      {open === 'record-type' ? (
        <Sheet title="Type" onClose={close}>
          <TypeChoice value={item.type} onChange={chooseType} />
        </Sheet>
      ) : (
        open && renderEditor(open)
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingTop: theme.space.xs, paddingBottom: theme.space.md, gap: theme.space.sm },
  flagged: { borderColor: theme.colors.warning },
  top: { marginRight: -theme.space.md },
  headline: { paddingBottom: theme.space.sm },
  change: { marginBottom: theme.space.xs },
  subtask: { marginBottom: theme.space.sm },
}));
