/** The record that a notification is about. The notification's id is made from it. */
export type Subject = { kind: 'task' | 'event'; id: string };

export const noticeId = ({ kind, id }: Subject): string => `${kind}:${id}`;

export function subjectOf(notice: string): Subject | undefined {
  const [, kind, id] = /^(task|event):(.+)$/.exec(notice) ?? [];
  return id ? { kind: kind as Subject['kind'], id } : undefined;
}
