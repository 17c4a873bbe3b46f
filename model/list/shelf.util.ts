import type { Shelf, Standing } from './list.model.ts';

type Marked = Pick<Standing, 'status' | 'onHold'>;

export const SHELF_NAMES: Record<Shelf, string> = {
  watching: 'Watching',
  onHold: 'On hold',
  planned: 'Planned',
  completed: 'Completed',
  dropped: 'Dropped',
};

export const shelfOf = ({ status, onHold }: Marked): Shelf =>
  status === 'watching' && onHold ? 'onHold' : status;

export const statusOf = (shelf: Shelf): Marked =>
  shelf === 'onHold' ? { status: 'watching', onHold: true } : { status: shelf };
