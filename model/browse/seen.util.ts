import type { ListStatus } from '../list/list.model.ts';

/** What "hide seen" hides. */
export const isSeen = (status: ListStatus | undefined): boolean => !!status && status !== 'planned';
