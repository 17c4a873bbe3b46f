import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { WatchLink } from '@/model/watch/watch.model';

export const NOT_STREAMING = 'Not streaming in your region';

interface SearchSheetProps {
  searches: WatchLink[];
  onOpen: (search: WatchLink) => void;
  onClose: () => void;
}

/** For a title with no link, which a service may carry all the same. */
export function SearchSheet({ searches, onOpen, onClose }: SearchSheetProps) {
  const areOwned = searches.some(({ owned }) => owned);
  return (
    <Sheet title={NOT_STREAMING} onClose={onClose}>
      <Text color="quiet">This server knows of no link, but a service may carry it all the same.</Text>
      <Group rows footnote={areOwned ? undefined : 'Pick your services in Profile to see only those.'}>
        {searches.map((search) => (
          <Row
            key={search.service}
            icon="search"
            label={`Search ${search.serviceName}`}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => onOpen(search)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
