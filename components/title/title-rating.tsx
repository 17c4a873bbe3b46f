import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RatingPicker } from '@/components/ui/rating-picker';
import { listActions } from '@/hooks/list-actions';
import type { Viewing } from '@/hooks/use-episodes';
import { isOnlyRated } from '@/components/title/next-step.util';

export function TitleRating({ viewing: { title, entry } }: { viewing: Viewing }) {
  const complete = (
    <Button
      compact
      variant="plain"
      label="Mark completed"
      onPress={() => listActions.setStatus(title, 'completed')}
    />
  );
  return (
    <>
      <RatingPicker value={entry?.rating ?? null} onChange={(rating) => listActions.rate(title, rating)} />
      {isOnlyRated(title, entry) && <Notice icon="done-all" message="Seen it all?" action={complete} />}
    </>
  );
}
