/** The record that a notification is about. The notification's id is made from it. */
export type Subject = {
  kind: 'task' | 'event';
  id: string;
  /** The day of a later occurrence of a task that is still open. */
  again?: string;
};

export const noticeId = ({ kind, id, again }: Subject): string => `${kind}${again ? `@${again}` : ''}:${id}`;

export function subjectOf(notice: string): Subject | undefined {
  const [, kind, id] = /^(task|event)(?:@[\d-]+)?:(.+)$/.exec(notice) ?? [];
  return id ? { kind: kind as Subject['kind'], id } : undefined;
}
