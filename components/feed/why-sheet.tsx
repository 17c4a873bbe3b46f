import { StyleSheet } from 'react-native';

import { openBrowse } from '@/components/browse/open-browse';
import { Chip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useExplanation } from '@/hooks/use-feed';
import type { BrowseFilters } from '@/model/browse/browse.model';
import { becauseLine } from '@/model/feed/because.util';
import { factorSchema, type Card } from '@/model/feed/feed.model';
import { countOf } from '@/model/titles/title-label.util';

import { FACTOR_LOOKS } from './factor-looks';
import { WhyPart } from './why-part';

export function WhySheet({ card: { title, because, chips }, onClose }: { card: Card; onClose: () => void }) {
  const query = useExplanation(title.id);
  const browse = (filters: BrowseFilters) => {
    onClose();
    openBrowse(filters);
  };
  return (
    <Sheet title="Why this matches" onClose={onClose}>
      <Column gap="xs" style={styles.summary}>
        <Text variant="strong" color="quiet">
          {title.name}
        </Text>
        {because && <Text variant="strong">{becauseLine(because)}</Text>}
        {chips.map(({ factor, text }) => (
          <Chip key={factor} tone="accent" icon={FACTOR_LOOKS[factor].icon} label={text} />
        ))}
      </Column>
      <QueryView query={query}>
        {(explanation) => (
          <>
            {explanation.alsoLiked.length + explanation.fanPairs.length > 0 && (
              <Group>
                {explanation.fanPairs.map(({ id, name, fans }) => (
                  <Text key={`fans ${id}`} variant="small">
                    Fans of <Text variant="label">{name}</Text> recommend this{' '}
                    <Text variant="small" color="quiet">{`(${countOf(fans, 'vote')})`}</Text>
                  </Text>
                ))}
                {explanation.alsoLiked.map(({ id, name, viewers }) => (
                  <Text key={id} variant="small">
                    Viewers who liked <Text variant="label">{name}</Text> also liked this{' '}
                    <Text
                      variant="small"
                      color="quiet"
                    >{`(${viewers.toLocaleString('en')}\u00a0viewers)`}</Text>
                  </Text>
                ))}
              </Group>
            )}
            {factorSchema.options.map((factor) => (
              <WhyPart key={factor} factor={factor} explanation={explanation} onBrowse={browse} />
            ))}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -space.sm, paddingHorizontal: space.xs },
});
