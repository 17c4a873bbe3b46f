import { StyleSheet } from 'react-native';

import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useExplanation } from '@/hooks/use-feed';
import { factorSchema } from '@/model/feed/feed.model';
import type { TitleSummary } from '@/model/titles/title.model';

import { WhyPart } from './why-part';

export function WhySheet({ title, onClose }: { title: TitleSummary; onClose: () => void }) {
  const query = useExplanation(title.id);
  return (
    <Sheet title="Why this matches" onClose={onClose}>
      <Text variant="strong" color="quiet" style={styles.name}>
        {title.name}
      </Text>
      <QueryView query={query}>
        {(explanation) => (
          <>
            {explanation.alsoLiked.length > 0 && (
              <Group>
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
              <WhyPart key={factor} factor={factor} explanation={explanation} />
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
