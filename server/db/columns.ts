import { timestamp } from 'drizzle-orm/pg-core';

/** A moment in time, read as a Date. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- drizzle's builder type is only usable inferred
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
