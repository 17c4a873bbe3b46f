import { router } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, type View } from 'react-native';

import { CardDetails } from '@/components/taste-card/card-details';
import { CardFace } from '@/components/taste-card/card-face';
import { OutdatedNotice } from '@/components/taste-card/outdated-notice';
import { ShareButton } from '@/components/taste-card/share-button';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useTasteCard } from '@/hooks/use-taste-card';

export default function TasteCardScreen() {
  const query = useTasteCard();
  const face = useRef<View>(null);
  const footer = (
    <Inline>
      {query.data?.card && <ShareButton face={face} style={styles.half} />}
      <Button label="Scan" icon="qr-code-scanner" onPress={() => router.push('/scan')} style={styles.half} />
    </Inline>
  );

  return (
    <Screen title="Taste card" footer={footer}>
      <QueryView
        query={query}
        empty={{
          when: ({ card }) => !card,
          icon: 'qr-code',
          title: 'No card yet',
          message: 'Rate a few titles that you liked, and your card appears here.',
          action: { label: 'Find titles to rate', onPress: () => router.push('/search') },
        }}
      >
        {({ card }) =>
          card && (
            <>
              {(card.outdated || card.isOld) && <OutdatedNotice card={card} />}
              <CardFace ref={face} card={card} />
              <CardDetails card={card} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
