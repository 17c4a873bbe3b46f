import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useCardChange } from '@/hooks/use-taste-card';
import type { TasteCard } from '@/model/taste-card/taste-card.model';

export function OutdatedNotice({ card }: { card: TasteCard }) {
  const { mutate, isPending } = useCardChange('update');
  return (
    <Notice
      icon="sync"
      message={
        card.outdated ? 'Your taste has moved on since this card.' : 'Friends are told that this card is old.'
      }
      action={<Button label="Update" variant="plain" compact busy={isPending} onPress={() => mutate()} />}
    />
  );
}
