import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Inline } from '@/components/ui/layout';
import { RatingPicker } from '@/components/ui/rating-picker';
import { Text } from '@/components/ui/text';
import { listActions } from '@/hooks/list-actions';
import { useEntry } from '@/hooks/use-list';
import type { ListStatus, Standing } from '@/model/list/list.model';
import type { TitleSummary } from '@/model/titles/title.model';

const ANSWERS: { label: string; status: ListStatus }[] = [
  { label: 'Finished', status: 'completed' },
  { label: 'Not yet', status: 'watching' },
  { label: 'Gave up', status: 'dropped' },
];

/** A first rating of a title that has ended, with no episode logged, does not say how far the viewer got. */
function leavesStatusOpen({ status }: TitleSummary, standing: Standing | null): boolean {
  if (status === 'airing' || status === 'upcoming') return false;
  return !standing || (standing.status === 'planned' && !standing.rating && !standing.furthest);
}

/** Saves a rating at once, and asks once whether the title was finished. */
export function EntryRating({ title }: { title: TitleSummary }) {
  const entry = useEntry(title.id);
  const [statusWhenAsked, setStatusWhenAsked] = useState<ListStatus | null>(null);

  const rate = (rating: number | null) => {
    if (rating && leavesStatusOpen(title, entry)) setStatusWhenAsked(entry?.status ?? 'watching');
    listActions.rate(title, rating);
  };
  const answer = (status: ListStatus) => {
    setStatusWhenAsked(null);
    if (status !== entry?.status) listActions.setStatus(title, status);
  };

  // A status or an episode that is set by another control answers the question too.
  const isAsking = !!entry?.rating && entry.status === statusWhenAsked && !entry.furthest;
  if (!isAsking) return <RatingPicker value={entry?.rating ?? null} onChange={rate} />;
  return (
    <Group>
      <Text aria-live="polite" variant="strong">{`Rated ${entry.rating}. Did you finish it?`}</Text>
      <Inline wrap>
        {ANSWERS.map(({ label, status }) => (
          <Button
            key={status}
            compact
            label={label}
            variant={status === 'completed' ? 'filled' : 'tinted'}
            onPress={() => answer(status)}
            style={styles.answer}
          />
        ))}
      </Inline>
    </Group>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, paddingHorizontal: 12 },
});
