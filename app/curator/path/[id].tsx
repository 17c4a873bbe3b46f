import { useLocalSearchParams } from 'expo-router';

import { PathEditor } from '@/components/curator/path-editor';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { usePathDraft } from '@/hooks/use-path';

export default function CuratorPathScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePathDraft(id);
  const { data, refetch } = query;
  if (data) return <PathEditor key={data.revision} id={id} draft={data} onReload={() => void refetch()} />;
  return (
    <Screen title="Edit path">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
