import type { ReactNode } from 'react';

import { useQuestion } from '@/lib/common/ask';

import { Button } from './button';
import { SheetFrame } from './sheet';
import { Txt } from './txt';

/** Shows what `ask` asks. */
export function QuestionHost(): ReactNode {
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <SheetFrame title={title} onClose={() => answer()}>
      {!!message && <Txt color="textSoft">{message}</Txt>}
      {choices.map(({ key, label, danger }) => (
        <Button key={key} label={label} look={danger ? 'danger' : 'tinted'} onPress={() => answer(key)} />
      ))}
      <Button label={cancelLabel} look="neutral" onPress={() => answer()} />
    </SheetFrame>
  );
}
