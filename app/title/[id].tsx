import { useLocalSearchParams } from 'expo-router';

import { TitlePage } from '@/components/title/title-page';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useViewing } from '@/hooks/use-episodes';

export default function TitleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const viewing = useViewing(id);
  if (viewing.data) return <TitlePage key={id} viewing={viewing.data} />;
  return (
    <Screen>
      <QueryView query={viewing}>{() => null}</QueryView>
    </Screen>
  );
}
