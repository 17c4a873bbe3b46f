import { router } from 'expo-router';
import { View } from 'react-native';

import { TagBadge } from '@/components/tags/tag-badge';
import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { useDisputes } from '@/hooks/use-tag-curation';
import type { Dispute } from '@/model/tags/tag-curation.model';
import { isClose, isOverturned, TAG_CHOICES, TAG_NAMES } from '@/model/tags/tag.util';
import { episodeIdOf } from '@/model/titles/title.util';

function describe({ votes, seed }: Dispute): string {
  const causes = [
    seed && isOverturned(votes, seed) && `Overturned ${TAG_NAMES[seed]}`,
    isClose(votes) && 'Close',
  ];
  const counts = TAG_CHOICES.filter((choice) => votes[choice]).map((choice) => `${votes[choice]} ${choice}`);
  return `${causes.filter(Boolean).join(' · ')}\n${counts.join(', ')}`;
}

/** One title's disputes, each leading to its episode; or every title's, each leading to its title. */
export function DisputeList({ titleId }: { titleId?: string }) {
  const open = ({ title, number }: Dispute) =>
    router.push(
      titleId
        ? `/episode/${episodeIdOf(title.id, number)}`
        : `/curator/tags?titleId=${title.id}&section=disputes`,
    );
  return (
    <QueryView
      query={useDisputes(titleId)}
      empty={{
        when: ({ total }) => total === 0,
        icon: 'check-circle',
        title: 'Nothing to review',
        message: 'Episodes show here when votes overturn their seed or are close.',
      }}
    >
      {({ items, total }) => (
        <Group
          rows
          title="Overturned or close"
          footnote={total > items.length ? `The ${items.length} with most votes, of ${total}.` : undefined}
        >
          {items.map((dispute) => (
            <Row
              key={episodeIdOf(dispute.title.id, dispute.number)}
              label={
                titleId ? `Episode ${dispute.number}` : `${dispute.title.name}, episode ${dispute.number}`
              }
              detail={describe(dispute)}
              onPress={() => open(dispute)}
              trailing={
                <View>
                  <TagBadge tag={dispute.tag} />
                </View>
              }
            />
          ))}
        </Group>
      )}
    </QueryView>
  );
}
