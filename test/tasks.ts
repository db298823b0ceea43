import { read, write } from '@/lib/db';
import { INBOX_ID, tasks } from '@/lib/db/schema';
import { listedTasks } from '@/lib/tasks/queries';
import { subtasksOf } from '@/lib/tasks/rows';
import { createTask, findTask, setTaskDone } from '@/lib/tasks/tasks';

import { rowsIn } from './planner';

/** A write by the user: a second after the last one, and undoable. */
export function act(work) {
  jest.setSystemTime(Date.now() + 1000);
  return write(work, { undoable: true });
}

export const add = (task) => act((tx) => createTask(tx, typeof task === 'string' ? { title: task } : task));
export const tick = (id, done = true) => act((tx) => setTaskDone(tx, id, done));
export const taskOf = (id) => read((db) => findTask(db, id));
export const childrenOf = (id) => read((db) => subtasksOf(db, id));
export const listed = (listId = INBOX_ID) => read((db) => listedTasks(db, 1000, listId));
export const titlesOf = (rows) => rows.map(({ title }) => title);
export const sortedRows = async (table = tasks) => (await rowsIn(table)).sort((a, b) => (a.id < b.id ? -1 : 1));
