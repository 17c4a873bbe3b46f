import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TraitList } from '@/components/favourites/trait-list';
import type { TraitFactor } from '@/model/feed/feed.model';

export const NAME_LABELS: Record<TraitFactor, string> = {
  genre: 'Genre',
  studio: 'Studio',
  voiceActor: 'Voice actor',
};

interface NameSheetProps {
  factor: TraitFactor;
  value: string | undefined;
  onChange: (name: string | undefined) => void;
  onClose: () => void;
}

/** Picks one genre, studio or voice actor. */
export function NameSheet({ factor, value, onChange, onClose }: NameSheetProps) {
  const choose = (name: string | undefined) => {
    onClose();
    onChange(name);
  };
  const clear = value && <Button variant="neutral" label="Clear" onPress={() => choose(undefined)} />;
  return (
    <Sheet scroll={false} title={NAME_LABELS[factor]} onClose={onClose} footer={clear}>
      <TraitList
        role="radio"
        factor={factor}
        picked={value ? [value] : []}
        icons={{ on: 'check' }}
        onPress={choose}
      />
    </Sheet>
  );
}
