import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { corners, ON_POSTER, palettes, posterGrounds, space } from '@/constants/theme';
import { cardLinkOf, formatCardCode } from '@/model/taste-card/card-code.util';
import { TRAIT_FACTORS } from '@/model/feed/feed.model';
import type { TasteCard } from '@/model/taste-card/taste-card.model';
import { seedOf } from '@/model/titles/title-label.util';

const HEADINGS = { genre: 'Top genres', studio: 'Top studios', voiceActor: 'Top voice actors' };

/** The part that is shared as an image. It looks the same in light and dark, coloured by the top genre. */
export function CardFace({ card, ref }: { card: TasteCard; ref: Ref<View> }) {
  const { displayName, top, code } = card;
  const [sun, ground] = posterGrounds[seedOf(top.genre[0] ?? '') % posterGrounds.length] ?? posterGrounds[0];
  return (
    <View ref={ref} collapsable={false} style={[styles.face, { backgroundColor: ground }]}>
      <View style={[styles.sun, { backgroundColor: sun }]} />
      <Text variant="title" numberOfLines={2} style={styles.ink}>
        {displayName}
      </Text>
      {TRAIT_FACTORS.filter((factor) => top[factor].length).map((factor) => (
        <View key={factor}>
          <Text variant="caption" style={styles.quiet}>
            {HEADINGS[factor]}
          </Text>
          <Text variant={factor === 'genre' ? 'strong' : 'small'} style={styles.ink}>
            {top[factor].join(', ')}
          </Text>
        </View>
      ))}
      <Inline gap="md" style={styles.foot}>
        <View accessible role="img" aria-label="QR code of your card" style={styles.qr}>
          <QRCode value={cardLinkOf(code)} size={128} quietZone={14} color={palettes.light.text} />
        </View>
        <Column grow gap="xs">
          <Text variant="small" style={styles.quiet}>
            Scan in Anime Watch to compare tastes
          </Text>
          <Text selectable variant="label" style={styles.ink}>
            {formatCardCode(code)}
          </Text>
        </Column>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: space.lg, borderCurve: 'continuous', overflow: 'hidden', gap: 12, padding: 20 },
  sun: { ...corners.pill, position: 'absolute', top: -90, right: -50, width: 180, height: 180 },
  ink: { color: ON_POSTER },
  quiet: { color: ON_POSTER, opacity: 0.8 },
  foot: { marginTop: space.xs },
  qr: { ...corners.poster, overflow: 'hidden', backgroundColor: ON_POSTER },
});
