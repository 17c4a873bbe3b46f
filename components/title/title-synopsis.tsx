import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ShieldedText } from '@/components/shield/shielded-text';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useIsSynopsisHidden } from '@/hooks/use-shield';
import type { TitleDetail } from '@/model/titles/title.model';

/** Longer than this, it is folded to a few lines. */
const LONG = 260;

export function TitleSynopsis({ title }: { title: TitleDetail }) {
  const hidden = useIsSynopsisHidden(title);
  const [isOpen, setOpen] = useState(false);
  const { synopsis } = title;
  const isLong = !!synopsis && synopsis.length > LONG;
  const absence = title.synopsisHidden
    ? 'It opens at the next connection.'
    : 'The catalogue has no synopsis for this title.';
  return (
    <ShieldedText
      item={{ kind: 'synopsis', id: title.id }}
      hidden={hidden}
      reason="It may give away an earlier part of the story that you have not finished."
    >
      <Column style={styles.text}>
        <Text color={synopsis ? 'text' : 'quiet'} numberOfLines={isLong && !isOpen ? 4 : undefined}>
          {synopsis ?? absence}
        </Text>
        {isLong && (
          <Button
            compact
            variant="plain"
            label={isOpen ? 'Show less' : 'Read more'}
            onPress={() => setOpen(!isOpen)}
            style={styles.more}
          />
        )}
      </Column>
    </ShieldedText>
  );
}

const styles = StyleSheet.create({
  text: { gap: 0, paddingHorizontal: 4 },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -10 },
});
