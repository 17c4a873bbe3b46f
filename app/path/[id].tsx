import { router, useLocalSearchParams } from 'expo-router';

import { PathView } from '@/components/path/path-view';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useList } from '@/hooks/use-list';
import { usePath } from '@/hooks/use-path';
import { useProfile } from '@/hooks/use-profile';

export default function PathScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePath(id);
  const list = useList();
  const isCurator = useProfile().data?.isCurator;
  const edit = (
    <IconButton icon="edit" label="Edit this path" onPress={() => router.push(`/curator/path/${id}`)} />
  );

  return (
    <Screen
      title={query.data?.name ?? 'Watch path'}
      subtitle={query.data && `${query.data.automatic ? 'Automatic' : 'Curated'} watch path`}
      actions={isCurator && query.data && edit}
      scroll={false}
    >
      <QueryView query={query}>
        {(path) => (
          <QueryView query={list}>{(entries) => <PathView path={path} entries={entries} />}</QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
