import { StyleSheet } from 'react-native';

import { openBrowse } from '@/components/browse/open-browse';
import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useExplanation } from '@/hooks/use-feed';
import type { BrowseFilters } from '@/model/browse/browse.model';
import { factorSchema } from '@/model/feed/feed.model';
import { countOf } from '@/model/titles/title-label.util';
import type { TitleSummary } from '@/model/titles/title.model';

import { WhyPart } from './why-part';

export function WhySheet({ title, onClose }: { title: TitleSummary; onClose: () => void }) {
  const query = useExplanation(title.id);
  const browse = (filters: BrowseFilters) => {
    onClose();
    openBrowse(filters);
  };
  return (
    <Sheet title="Why this matches" onClose={onClose}>
      <Text variant="strong" color="quiet" style={styles.name}>
        {title.name}
      </Text>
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
  name: { marginTop: -space.sm, paddingHorizontal: space.xs },
});
