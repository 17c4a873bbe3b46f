import { router } from 'expo-router';
import { View } from 'react-native';

import { TagBadge } from '@/components/tags/tag-badge';
import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { useDisputes } from '@/hooks/use-tag-curation';
import type { Dispute, MassChange } from '@/model/tags/tag-curation.model';
import { isClose, isOverturned, TAG_CHOICES, TAG_NAMES } from '@/model/tags/tag.util';
import { countOf } from '@/model/titles/title-label.util';
import { episodeIdOf } from '@/model/titles/title.util';

function describe({ votes, seed }: Dispute): string {
  const causes = [
    seed && isOverturned(votes, seed) && `Overturned ${TAG_NAMES[seed]}`,
    isClose(votes) && 'Close',
  ];
  const counts = TAG_CHOICES.filter((choice) => votes[choice]).map((choice) => `${votes[choice]} ${choice}`);
  return `${causes.filter(Boolean).join(' · ')}\n${counts.join(', ')}`;
}

/** Each leads to its title's voters, unless that title is the one on screen. */
function MassChanges({ changes, isLinked }: { changes: MassChange[]; isLinked: boolean }) {
  return (
    <Group
      rows
      title="Mass changes"
      footnote="Seed the episodes to accept a change, or discard its voters' votes."
    >
      {changes.map(({ title, episodes, filler }) => (
        <Row
          key={title.id}
          icon="error-outline"
          label={title.name}
          detail={`Votes turned ${countOf(episodes, 'episode')}, ${filler.toLocaleString('en')} of them to Filler`}
          onPress={
            isLinked ? () => router.push(`/curator/tags?titleId=${title.id}&section=voters`) : undefined
          }
        />
      ))}
    </Group>
  );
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
        when: ({ total, massChanges }) => total + massChanges.length === 0,
        icon: 'check-circle',
        title: 'Nothing to review',
        message: 'Episodes show here when votes overturn their seed or are close.',
      }}
    >
      {({ massChanges, items, total }) => (
        <>
          {massChanges.length > 0 && <MassChanges changes={massChanges} isLinked={!titleId} />}
          {total > 0 && (
            <Group
              rows
              title="Overturned or close"
              footnote={
                total > items.length ? `The ${items.length} with most votes, of ${total}.` : undefined
              }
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
        </>
      )}
    </QueryView>
  );
}
