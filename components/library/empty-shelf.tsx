import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { SHELF_NAMES } from '@/model/list/shelf.util';
import { listStatusSchema, type ListEntry, type ListStatus } from '@/model/list/list.model';

const HINTS: Record<ListStatus, string> = {
  watching: 'Log an episode and its title shows up here.',
  planned: 'Add a title to keep it for later.',
  completed: 'A title moves here when you log its last episode.',
  dropped: 'Drop a series and it is no longer recommended.',
};

interface EmptyShelfProps {
  status: ListStatus;
  shelves: Record<ListStatus, ListEntry[]>;
  isFiltered: boolean;
  onShow: (status: ListStatus) => void;
}

export function EmptyShelf({ status, shelves, isFiltered, onShow }: EmptyShelfProps) {
  const other = listStatusSchema.options.find((option) => shelves[option].length > 0);
  const action = other
    ? { label: `See ${shelves[other].length} in ${SHELF_NAMES[other]}`, onPress: () => onShow(other) }
    : { label: 'Search all anime', onPress: () => router.push('/search') };
  return (
    <EmptyState
      icon={isFiltered ? 'search' : 'video-library'}
      title={`${isFiltered ? 'No match' : 'Nothing'} in ${SHELF_NAMES[status]}`}
      message={isFiltered ? undefined : HINTS[status]}
      action={action}
    />
  );
}
