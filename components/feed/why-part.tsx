import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { FACTOR_WEIGHTS, type Explanation, type Factor, type Reason } from '@/model/feed/feed.model';

import { FACTOR_LOOKS } from './factor-looks';

const percent = (share: number): string => `${Math.round(share * 100)}%`;

function evidenceOf({ isFavourite, titles }: Reason): string {
  const rated = titles.map(({ name, rating }) => `${name} (${rating})`).join(', ');
  return [isFavourite && 'A favourite of yours.', rated && `You rated ${rated}`].filter(Boolean).join(' ');
}

function trendOf({ parts, regionalViewers }: Explanation): string {
  if (regionalViewers > 0)
    return `${regionalViewers} viewers in your region logged it in the last two weeks.`;
  return parts.regionalTrend > 0 ? 'Popular worldwide.' : 'Little known so far.';
}

/** One of the score's four parts, as a bar with what stands behind it. */
export function WhyPart({ factor, explanation }: { factor: Factor; explanation: Explanation }) {
  const { name, icon } = FACTOR_LOOKS[factor];
  const part = explanation.parts[factor];
  const reasons = factor === 'regionalTrend' ? [] : explanation.reasons[factor];
  return (
    <Column style={styles.part}>
      <Inline>
        <Icon name={icon} size={20} color="accent" />
        <Inline grow wrap>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="quiet">{`${percent(FACTOR_WEIGHTS[factor])} of the score`}</Text>
        </Inline>
        <Text variant="label" color={part > 0 ? 'accent' : 'quiet'}>
          {percent(part)}
        </Text>
      </Inline>
      <ProgressBar label={name} value={part} />
      {reasons.map((reason) => (
        <View key={reason.value}>
          <Text variant="label">{reason.value}</Text>
          <Text variant="small" color="quiet">
            {evidenceOf(reason)}
          </Text>
        </View>
      ))}
      {reasons.length === 0 && (
        <Text variant="small" color="quiet">
          {factor === 'regionalTrend' ? trendOf(explanation) : 'Your ratings say nothing for it here.'}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
