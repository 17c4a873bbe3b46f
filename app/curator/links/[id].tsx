import { useLocalSearchParams } from 'expo-router';

import { LinksEditor } from '@/components/curator/links-editor';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useServices, useTitleLinks } from '@/hooks/use-watch';

export default function CuratorLinksScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const links = useTitleLinks(id);
  const services = useServices();
  if (links.data && services.data)
    return (
      <LinksEditor
        key={JSON.stringify(links.data)}
        titleId={id}
        saved={links.data}
        services={services.data.services}
      />
    );
  return (
    <Screen title="Streaming links">
      <QueryView<unknown> query={links.data ? services : links}>{() => null}</QueryView>
    </Screen>
  );
}
