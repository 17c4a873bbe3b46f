import { useState } from 'react';
import { StyleSheet } from 'react-native';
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
    <Column grow style={styles.frame}>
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
      <Inline aria-hidden style={styles.ends}>
        <Text variant="caption" color={value < 50 ? 'accent' : 'quiet'}>
          Mainstream
        </Text>
        <Text variant="caption" color={value > 50 ? 'accent' : 'quiet'}>
          Gems
        </Text>
      </Inline>
    </Column>
  );
}

// The slider's box is a thumb high, so its names stand in the part that the track leaves free.
const styles = StyleSheet.create({
  frame: { gap: 0, marginTop: -8 },
  ends: { justifyContent: 'space-between', marginTop: -12, pointerEvents: 'none' },
});
