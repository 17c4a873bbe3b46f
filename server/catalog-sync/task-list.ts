import { addMinutes } from 'date-fns';
import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database.ts';
import { fetchTasks, type Task } from './catalog-sync.tables.ts';

export type NewTask = Omit<Task, 'dueAt' | 'failures'>;

/** Above any count of members. */
export const URGENT = 1_000_000_000;

const TASKS_PER_WRITE = 1000;
const FIRST_RETRY_MINUTES = 10;
const LAST_RETRY_MINUTES = 7 * 24 * 60;

const { kind, malId, part, priority, dueAt, failures } = fetchTasks;

const matching = (task: NewTask): SQL | undefined =>
  and(eq(kind, task.kind), eq(malId, task.malId), eq(part, task.part));

export const titleTask = (id: number, members: number): NewTask => ({
  kind: 'title',
  malId: id,
  part: 0,
  priority: members,
});

/** New tasks are due at once. Known ones keep their time, and their priority unless this one is higher. */
export async function plan(db: Db, tasks: NewTask[], now: Date): Promise<void> {
  const distinct = [
    ...new Map(tasks.map((task) => [[task.kind, task.malId, task.part].join(), task])).values(),
  ];
  for (let start = 0; start < distinct.length; start += TASKS_PER_WRITE) {
    await db
      .insert(fetchTasks)
      .values(distinct.slice(start, start + TASKS_PER_WRITE).map((task) => ({ ...task, dueAt: now })))
      .onConflictDoUpdate({
        target: [kind, malId, part],
        set: { priority: sql`excluded.priority` },
        setWhere: sql`excluded.priority > ${priority}`,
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

export async function retryLater(db: Db, task: Task, now: Date): Promise<void> {
  const wait = Math.min(FIRST_RETRY_MINUTES * 2 ** task.failures, LAST_RETRY_MINUTES);
  await db
    .update(fetchTasks)
    .set({ dueAt: addMinutes(now, wait), failures: task.failures + 1 })
    .where(matching(task));
}

/** Makes every task that failed due now. */
export async function retryFailed(db: Db, now: Date): Promise<void> {
  await db
    .update(fetchTasks)
    .set({ dueAt: now })
    .where(sql`${failures} > 0`);
}

export async function nextTask(db: Db, now: Date): Promise<Task | undefined> {
  const [task] = await db
    .select()
    .from(fetchTasks)
    .where(lte(dueAt, now))
    .orderBy(desc(priority), part)
    .limit(1);
  return task;
}

export const countDue = (db: Db, now: Date): Promise<number> => db.$count(fetchTasks, lte(dueAt, now));
