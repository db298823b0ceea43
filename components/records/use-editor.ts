import { useRef, useState } from 'react';

import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { commit } from '@/lib/common/commit';
import type { Tx } from '@/lib/db';
import { feel } from '@/lib/device/haptics';

export type Errors = Record<string, string | undefined>;
type Work = (tx: Tx) => Promise<unknown>;

export type Draft<Form> = {
  form: Form;
  change: (fields: Partial<Form>) => void;
  changed: boolean;
  /** Empty until a save has been tried. */
  errors: Errors;
  /** Commits with Undo, once at a time, and answers whether it did. */
  apply: (work: Work, message: string) => Promise<boolean>;
  /** The same, but only if the form is valid. */
  save: (work: Work, message: string) => Promise<boolean>;
  reset: () => void;
};

/** A form's state, from its first value to its save. */
export function useDraft<Form extends object>(initial: Form, validate: (form: Form) => Errors): Draft<Form> {
  const [opened] = useState(initial);
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const busy = useRef(false);
  const errors = validate(form);

  async function apply(work: Work, message: string): Promise<boolean> {
    if (busy.current) return false;
    busy.current = true;
    const done = await commit(work, message);
    if (!done) busy.current = false;
    else feel('saved');
    return done;
  }
  return {
    form,
    change(fields) {
      busy.current = false;
      setForm((last) => ({ ...last, ...fields }));
    },
    changed: JSON.stringify(form) !== JSON.stringify(opened),
    errors: tried ? errors : {},
    apply,
    async save(work, message) {
      setTried(true);
      return !Object.values(errors).some(Boolean) && apply(work, message);
    },
    reset() {
      setForm(opened);
      setTried(false);
    },
  };
}

/** A draft that is a whole screen: it guards unsaved changes, and closes once it is saved or deleted. */
export function useEditor<Form extends object>(initial: Form, validate: (form: Form) => Errors): Draft<Form> {
  const draft = useDraft(initial, validate);
  const close = useLeaveGuard(draft.changed);
  const closeIfDone = (done: boolean): boolean => {
    if (done) close();
    return done;
  };
  return {
    ...draft,
    apply: (work, message) => draft.apply(work, message).then(closeIfDone),
    save: (work, message) => draft.save(work, message).then(closeIfDone),
  };
}
