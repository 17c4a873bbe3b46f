import { View } from 'react-native';

import { ListedTile } from '@/components/browse/listed-tile';
import { Shelf } from '@/components/ui/shelf';
import { useRelated } from '@/hooks/use-browse';
import { useSimilar } from '@/hooks/use-feed';
import { countOf } from '@/model/titles/title-label.util';
import type { RelationType } from '@/model/titles/title.model';

const RELATION_NAMES: Record<RelationType, string> = {
  prequel: 'Prequel',
  sequel: 'Sequel',
  parent_story: 'Main story',
  full_story: 'Full story',
  side_story: 'Side story',
  summary: 'Recap',
  spin_off: 'Spin-off',
  alternative_version: 'Another telling',
  alternative_setting: 'Another setting',
  character: 'Shares characters',
  adaptation: 'Adaptation',
  other: 'Related',
};

export function RelatedShelf({ titleId }: { titleId: string }) {
  const items = useRelated(titleId).data;
  if (!items?.length) return null;
  return (
    <Shelf heading="Related">
      {items.map(({ title, relation }) => (
        <View key={title.id} role="listitem">
          <ListedTile
            title={title}
            detail={[RELATION_NAMES[relation], title.startDate?.slice(0, 4)].filter(Boolean).join(' · ')}
          />
        </View>
      ))}
    </Shelf>
  );
}

export function SimilarShelf({ titleId }: { titleId: string }) {
  const items = useSimilar(titleId).data;
  if (!items?.length) return null;
  return (
    <Shelf heading="More like this">
      {items.map(({ title, fans }) => (
        <View key={title.id} role="listitem">
          <ListedTile title={title} detail={fans ? `Picked by ${countOf(fans, 'fan')}` : undefined} />
        </View>
      ))}
    </Shelf>
  );
}
