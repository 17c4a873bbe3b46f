import { date, index, pgTable, text } from 'drizzle-orm/pg-core';

export const conventions = pgTable(
  'conventions',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    city: text().notNull(),
    country: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [index().on(table.endDate)],
);
