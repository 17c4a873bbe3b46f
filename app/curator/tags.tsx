import { useLocalSearchParams } from 'expo-router';

import { TitleChooser } from '@/components/tag-curation/title-chooser';
import { TitleCuration } from '@/components/tag-curation/title-curation';

export default function CuratorTagsScreen() {
  const { titleId, section } = useLocalSearchParams<{ titleId?: string; section?: string }>();
  if (!titleId) return <TitleChooser />;
  return (
    <TitleCuration
      key={titleId}
      titleId={titleId}
      opening={section === 'disputes' || section === 'voters' ? section : 'seeds'}
    />
  );
}
