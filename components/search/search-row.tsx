import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { useEntry } from '@/hooks/use-list';
import { SHELF_NAMES, shelfOf } from '@/model/list/shelf.util';
import type { SearchResult } from '@/model/search/search.model';
import type { TitleSummary } from '@/model/titles/title.model';

interface SearchRowProps {
  result: SearchResult;
  onEdit: (title: TitleSummary) => void;
}

export function SearchRow({ result: { title, matchedName }, onEdit }: SearchRowProps) {
  const entry = useEntry(title.id);
  const edit = (
    <IconButton
      icon={entry ? 'edit' : 'add'}
      variant={entry ? 'neutral' : 'tinted'}
      label={`${entry ? 'Edit' : 'Add or rate'} ${title.name}`}
      onPress={() => onEdit(title)}
    />
  );
  return (
    <TitleRow title={title} trailing={edit}>
      {matchedName && (
        <Text variant="small" color="quiet" numberOfLines={1}>
          Also “{matchedName}”
        </Text>
      )}
      {entry && (
        <Chip
          tone={entry.status === 'completed' ? 'canon' : 'accent'}
          label={SHELF_NAMES[shelfOf(entry)] + (entry.rating ? ` · Rated ${entry.rating}` : '')}
        />
      )}
    </TitleRow>
  );
}
