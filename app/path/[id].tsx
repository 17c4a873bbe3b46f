import { router, useLocalSearchParams } from 'expo-router';

import { PathView } from '@/components/path/path-view';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useList } from '@/hooks/use-list';
import { usePath } from '@/hooks/use-path';
import { useProfile } from '@/hooks/use-profile';
import { SOURCE_NAMES } from '@/model/paths/path-label.util';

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
      subtitle={query.data && `${SOURCE_NAMES[query.data.source]} watch path`}
      actions={isCurator && query.data && edit}
      scroll={false}
    >
      <QueryView query={query}>
        {(path) => (
          <QueryView query={list}>
            {(entries) => <PathView key={path.order} path={path} entries={entries} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
