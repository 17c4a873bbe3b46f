import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { and, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { fetchTasks, type Task, type TaskKind } from './catalog-sync.tables.ts';

export type NewTask = Omit<Task, 'dueAt' | 'failures'>;

const TASKS_PER_WRITE = 1000;
const FIRST_RETRY_MINUTES = 10;
const LAST_RETRY_MINUTES = 7 * 24 * 60;

const { kind, malId, part, priority, dueAt, failures } = fetchTasks;

const matching = (task: NewTask): SQL | undefined =>
  and(eq(kind, task.kind), eq(malId, task.malId), eq(part, task.part));

export const titleTask = (titleKind: TaskKind, id: number, worth: number): NewTask => ({
  kind: titleKind,
  malId: id,
  part: 0,
  priority: worth,
});

/** New tasks are due at once. Known ones keep their time, and take this priority if it is higher and they are due. */
export async function plan(db: Db, tasks: NewTask[], now: Date): Promise<void> {
  const distinct = [
    ...new Map(tasks.map((task) => [[task.kind, task.malId, task.part].join(), task])).values(),
  ];
  for (let start = 0; start < distinct.length; start += TASKS_PER_WRITE) {
    await db
      .insert(fetchTasks)
      .values(
        distinct.slice(start, start + TASKS_PER_WRITE).map((task) => ({ ...task, dueAt: now, failures: 0 })),
      )
      .onConflictDoUpdate({
        target: [kind, malId, part],
        set: { priority: sql`excluded.priority` },
        setWhere: and(sql`excluded.priority > ${priority}`, lte(dueAt, now)),
      });
  }
}

export async function reschedule(db: Db, task: NewTask, time: Date): Promise<void> {
  await db
    .update(fetchTasks)
    .set({ dueAt: time, priority: task.priority, failures: 0 })
    .where(matching(task));
}

export async function drop(db: Db, task: Task): Promise<void> {
  await db.delete(fetchTasks).where(matching(task));
}

/** A listing's first page comes round again, and plans the others afresh. */
export const settlePage = (db: Db, task: Task, everyDays: number, now: Date): Promise<void> =>
  task.part === 1 ? reschedule(db, task, addDays(now, everyDays)) : drop(db, task);

export async function retryLater(db: Db, task: Task, now: Date): Promise<void> {
  const wait = Math.min(FIRST_RETRY_MINUTES * 2 ** task.failures, LAST_RETRY_MINUTES);
  await db
    .update(fetchTasks)
    .set({ dueAt: addMinutes(now, wait), failures: task.failures + 1 })
    .where(matching(task));
}

/** Makes every task that failed due now. */
export async function retryFailed(db: Db, kinds: TaskKind[], now: Date): Promise<void> {
  await db
    .update(fetchTasks)
    .set({ dueAt: now })
    .where(and(inArray(kind, kinds), gt(failures, 0)));
}

const isDue = (kinds: TaskKind[], now: Date): SQL | undefined => and(inArray(kind, kinds), lte(dueAt, now));

export async function nextTask(db: Db, kinds: TaskKind[], now: Date): Promise<Task | undefined> {
  const [task] = await db
    .select()
    .from(fetchTasks)
    .where(isDue(kinds, now))
    .orderBy(desc(priority), part)
    .limit(1);
  return task;
}

export const countDue = (db: Db, kinds: TaskKind[], now: Date): Promise<number> =>
  db.$count(fetchTasks, isDue(kinds, now));
