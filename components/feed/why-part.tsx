import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import type { BrowseFilters } from '@/model/browse/browse.model';
import { FACTOR_WEIGHTS, type Explanation, type Factor, type Reason } from '@/model/feed/feed.model';

import { FACTOR_LOOKS } from './factor-looks';

const percent = (share: number): string => `${Math.round(share * 100)}%`;

function evidenceOf({ isFavourite, titles, count, average }: Reason): string {
  const rated = titles.map(({ name, rating }) => `${name} (${rating})`).join(', ');
  const overall =
    average !== null && count > titles.length && `Your ${count} ratings average ${average.toFixed(1)}.`;
  return [isFavourite && 'A favourite of yours.', rated && `You rated ${rated}.`, overall]
    .filter(Boolean)
    .join(' ');
}

function trendOf({ parts, regionalViewers }: Explanation): string {
  if (regionalViewers > 0)
    return `${regionalViewers} viewers in your region logged it in the last two weeks.`;
  return parts.regionalTrend > 0 ? 'Popular worldwide.' : 'Little known so far.';
}

interface WhyPartProps {
  factor: Factor;
  explanation: Explanation;
  onBrowse: (filters: BrowseFilters) => void;
}

/** One of the score's four parts, as a bar with what stands behind it. */
export function WhyPart({ factor, explanation, onBrowse }: WhyPartProps) {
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
        <Touchable key={reason.value} role="link" onPress={() => onBrowse({ [factor]: reason.value })}>
          <Text variant="label" color="accent">
            {reason.value}
          </Text>
          <Text variant="small" color="quiet">
            {evidenceOf(reason)}
          </Text>
        </Touchable>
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
