import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useCardChange } from '@/hooks/use-taste-card';

export function OutdatedNotice() {
  const { mutate, isPending } = useCardChange('update');
  return (
    <Notice
      icon="sync"
      message="Your taste has moved on since this card."
      action={<Button label="Update" variant="plain" compact busy={isPending} onPress={() => mutate()} />}
    />
  );
}
