import { foldText, stemOf } from '@voice-planner/language';
import { and, desc, or, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db';
import { tasks } from '@/lib/db/schema';

import { mentions } from './queries';
import { isOpen, type Task } from './rows';

const MAX_WORDS = 12;
const MAX_CANDIDATES = 200;
const MAX_MATCHES = 8;
const SMALL_WORDS = new Set(
  'a an the my our your his her their that this to of for with and at on in about up task todo reminder'.split(' '),
);

function stemsIn(text: string): string[] {
  const words = foldText(text)
    .replace(/'s\b/g, '')
    .split(/[\s\p{P}]+/u)
    .filter(Boolean);
  const telling = words.filter((word) => !SMALL_WORDS.has(word));
  return [...new Set((telling.length ? telling : words).map(stemOf))];
}

/** 3: the same words. 2: the title has all that was said. 1: it has most of it. */
function fitOf(said: string[], title: string[]): number {
  const shared = said.filter((stem) => title.includes(stem)).length;
  if (shared === said.length) return shared === title.length ? 3 : 2;
  return shared > said.length / 2 ? 1 : 0;
}

async function bestMatches(db: Db, words: string): Promise<{ fit: number; tasks: Task[] }> {
  const said = stemsIn(words).slice(0, MAX_WORDS);
  if (!said.length) return { fit: 0, tasks: [] };
  // Without its last "y", "battery" is also the start of "batteries".
  const hits = said.map((stem) => mentions(stem.replace(/(?<=..)y$/, '')));
  const candidates = await db
    .select()
    .from(tasks)
    .where(and(isOpen, or(...hits)))
    .orderBy(desc(sql`(${sql.join(hits, sql` + `)})`), sql`length(${tasks.title})`)
    .limit(MAX_CANDIDATES);
  const fits = candidates.map(({ title }) => fitOf(said, stemsIn(title)));
  const fit = Math.max(0, ...fits);
  return { fit, tasks: candidates.filter((_, index) => fit && fits[index] === fit).slice(0, MAX_MATCHES) };
}

/** The open tasks that these words most likely name, best first. Only those that fit equally well are given. */
export const findOpenTasks = async (db: Db, words: string): Promise<Task[]> => (await bestMatches(db, words)).tasks;

/** Whether "salt" and "pepper" are halves of one open task's title, and not each the very title of another. */
export async function nameOneTask(db: Db, first: string, second: string): Promise<boolean> {
  const fitFor = async (words: string): Promise<number> => (await bestMatches(db, words)).fit;
  return (await fitFor(`${first} ${second}`)) >= Math.max(2, Math.min(await fitFor(first), await fitFor(second)));
}
