import { create } from 'zustand';

export type Choice<Key extends string> = { key: Key; label: string; danger?: boolean };
export type Question<Key extends string = string> = {
  title: string;
  message?: string;
  choices: Choice<Key>[];
  cancelLabel?: string;
};

export const useQuestion = create<{ open: (Question & { answer: (key?: string) => void }) | null }>(() => ({
  open: null,
}));

/** Puts a question to the user. Cancelling answers `undefined`. */
export function ask<Key extends string>(question: Question<Key>): Promise<Key | undefined> {
  useQuestion.getState().open?.answer();
  return new Promise((resolve) => {
    const answer = (key?: string): void => {
      useQuestion.setState({ open: null });
      resolve(key as Key | undefined);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export const confirmDanger = async (title: string, message: string, label: string): Promise<boolean> =>
  (await ask({ title, message, choices: [{ key: 'yes', label, danger: true }] })) === 'yes';
