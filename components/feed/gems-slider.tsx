import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useUpdateProfile } from '@/hooks/use-profile';

import { Slider } from './slider';

/** A drag asks for one feed, when the thumb comes to rest. */
const REST_MS = 250;

export function GemsSlider({ saved }: { saved: number }) {
  const online = useOnline();
  const { mutate } = useUpdateProfile();
  const [dragged, setDragged] = useState<number | null>(null);
  const save = useDebouncedCallback((gemsBias: number) => {
    mutate(
      { gemsBias },
      { onSettled: () => setDragged((current) => (current === gemsBias ? null : current)) },
    );
  }, REST_MS);
  const value = dragged ?? saved;
  return (
    <Inline>
      <Text aria-hidden variant="caption" color={value < 50 ? 'accent' : 'quiet'}>
        Mainstream
      </Text>
      <Column grow>
        <Slider
          label="Mainstream to hidden gems"
          value={value}
          valueText={`${value} percent toward hidden gems`}
          disabled={!online}
          onChange={(position) => {
            setDragged(position);
            save(position);
          }}
        />
      </Column>
      <Text aria-hidden variant="caption" color={value > 50 ? 'accent' : 'quiet'}>
        Gems
      </Text>
    </Inline>
  );
}
