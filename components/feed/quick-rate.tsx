import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Strip } from '@/components/ui/shelf';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { listActions } from '@/hooks/list-actions';
import { useColors } from '@/hooks/use-colors';
import { useTitlesToRate } from '@/hooks/use-feed';
import { useEntry } from '@/hooks/use-list';
import { RATINGS_TO_PERSONALISE } from '@/model/feed/feed.model';
import type { TitleSummary } from '@/model/titles/title.model';

const VERDICTS: { label: string; icon: IconName; rating: number }[] = [
  { label: 'Disliked', icon: 'thumb-down', rating: 4 },
  { label: 'Liked', icon: 'thumb-up', rating: 8 },
  { label: 'Loved', icon: 'favorite', rating: 10 },
];

interface QuickRateProps {
  /** How many titles the viewer has rated. */
  rated: number;
  onEdit: (title: TitleSummary) => void;
}

/** Gets a newcomer to three ratings, at one tap each. */
export function QuickRate({ rated, onEdit }: QuickRateProps) {
  const titles = useTitlesToRate().data?.items ?? [];
  return (
    <Column>
      <Column gap="xs">
        <Text variant="heading">{`Rate ${RATINGS_TO_PERSONALISE} titles to personalise`}</Text>
        {titles.length > 0 && (
          <Text aria-live="polite" variant="small" color="quiet">
            {rated > 0
              ? `${rated} of ${RATINGS_TO_PERSONALISE} rated. Finished any others?`
              : 'Finished any of these?'}
          </Text>
        )}
      </Column>
      <Strip>
        {titles.map((title) => (
          <TitleToRate key={title.id} title={title} onEdit={onEdit} />
        ))}
      </Strip>
    </Column>
  );
}

function TitleToRate({ title, onEdit }: Pick<QuickRateProps, 'onEdit'> & { title: TitleSummary }) {
  const colors = useColors();
  const entry = useEntry(title.id);
  const rate = (rating: number) => {
    // A title already listed keeps its status, and with it its spoiler shield.
    if (!entry && title.status === 'finished') listActions.setStatus(title, 'completed');
    listActions.rate(title, rating);
  };
  return (
    <Column gap="xs" style={[styles.item, { backgroundColor: colors.group }]}>
      <Touchable
        accessibilityHint="Opens the full rating scale"
        onPress={() => onEdit(title)}
        style={styles.title}
      >
        <Poster title={title} width={44} />
        <Text variant="label" numberOfLines={3} style={styles.name}>
          {title.name}
        </Text>
      </Touchable>
      <Inline style={styles.verdicts}>
        {VERDICTS.map(({ label, icon, rating }) => (
          <IconButton
            key={label}
            icon={icon}
            label={`${label} ${title.name}`}
            aria-pressed={entry?.rating === rating}
            variant={entry?.rating === rating ? 'filled' : 'plain'}
            onPress={() => rate(rating)}
          />
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { ...corners.group, width: 176, padding: space.sm, paddingBottom: space.xs },
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  verdicts: { justifyContent: 'space-between' },
});
