import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { shareFile } from '@/utils/share-file.util';
import { showToast } from '@/utils/toast.util';

async function shareImageOf(face: RefObject<View | null>): Promise<void> {
  // Its web renderer is large, so it loads only when needed.
  const { captureRef } = await import('react-native-view-shot');
  await shareFile({ name: 'taste-card.png', mimeType: 'image/png', uri: await captureRef(face) });
}

export function ShareButton({ face, style }: { face: RefObject<View | null>; style?: StyleProp<ViewStyle> }) {
  const { mutate, isPending } = useMutation({
    mutationFn: shareImageOf,
    onError: () => showToast("Couldn't share the image. Copy the code instead."),
  });
  return (
    <Button
      label="Share"
      icon="share"
      variant="filled"
      busy={isPending}
      onPress={() => mutate(face)}
      style={style}
    />
  );
}
