import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { SHELF_NAMES } from '@/model/list/shelf.util';
import { shelfSchema, type ListEntry, type Shelf } from '@/model/list/list.model';

const HINTS: Record<Shelf, string> = {
  watching: 'Log an episode and its title shows up here.',
  onHold: 'A title on hold stays out of Continue watching and reminders.',
  planned: 'Add a title to keep it for later.',
  completed: 'A title moves here when you log its last episode.',
  dropped: 'Drop a series and it is no longer recommended.',
};

interface EmptyShelfProps {
  shelf: Shelf;
  shelves: Record<Shelf, ListEntry[]>;
  isFiltered: boolean;
  onShow: (shelf: Shelf) => void;
}

export function EmptyShelf({ shelf, shelves, isFiltered, onShow }: EmptyShelfProps) {
  const other = shelfSchema.options.find((option) => shelves[option].length > 0);
  const action = other
    ? { label: `See ${shelves[other].length} in ${SHELF_NAMES[other]}`, onPress: () => onShow(other) }
    : { label: 'Search all anime', onPress: () => router.push('/search') };
  return (
    <EmptyState
      icon={isFiltered ? 'search' : 'video-library'}
      title={`${isFiltered ? 'No match' : 'Nothing'} ${shelf === 'onHold' ? 'on hold' : `in ${SHELF_NAMES[shelf]}`}`}
      message={isFiltered ? undefined : HINTS[shelf]}
      action={action}
    />
  );
}
