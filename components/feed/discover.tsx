import { router } from 'expo-router';
import { useState } from 'react';

import { EntrySheet } from '@/components/library/entry-sheet';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { useDismissing } from '@/hooks/use-dismissed';
import { useFeed, useFeedFilters } from '@/hooks/use-feed-pages';
import { describeFilters } from '@/model/feed/feed-filters.util';
import type { Card } from '@/model/feed/feed.model';
import type { Profile } from '@/model/profile/profile.model';
import type { TitleSummary } from '@/model/titles/title.model';

import { FeedHeader } from './feed-header';
import { FeedList } from './feed-list';
import { FilterSheet } from './filter-sheet';
import { WhySheet } from './why-sheet';

const NOTHING_LEFT: EmptyStateProps = {
  icon: 'explore',
  title: 'Nothing left to suggest',
  message: 'You have listed or hidden every good title in this catalogue.',
  action: { label: 'Search', onPress: () => router.push('/search') },
};

/** The feed, with the sheets that its cards and header open. */
export function Discover({ profile }: { profile: Profile }) {
  const [filters, setFilters] = useFeedFilters();
  const [tuning, setTuning] = useState(false);
  const [editing, setEditing] = useState<TitleSummary | null>(null);
  const [explaining, setExplaining] = useState<Card | null>(null);
  const feed = useFeed(profile.gemsBias, filters);
  const { dismiss } = useDismissing();

  function whyEmpty(): EmptyStateProps {
    if (filters.services && !profile.ownedServices.length) {
      const action = { label: 'Pick my services', onPress: () => setTuning(true) };
      return { icon: 'tune', title: 'You have picked no services', action };
    }
    const action = { label: 'Clear the filters', onPress: () => setFilters({}) };
    return describeFilters(filters)
      ? { icon: 'tune', title: 'Nothing fits these filters', action }
      : NOTHING_LEFT;
  }

  return (
    <>
      <FeedList
        feed={feed}
        header={
          <FeedHeader
            profile={profile}
            filters={filters}
            onTune={() => setTuning(true)}
            onRefresh={feed.isBehind ? () => void feed.refetch() : undefined}
            onEdit={setEditing}
          />
        }
        empty={whyEmpty()}
        onExplain={setExplaining}
        onEdit={setEditing}
        onDismiss={dismiss}
      />
      {tuning && (
        <FilterSheet
          profile={profile}
          filters={filters}
          onChange={setFilters}
          onClose={() => setTuning(false)}
        />
      )}
      {editing && <EntrySheet title={editing} onClose={() => setEditing(null)} />}
      {explaining && <WhySheet card={explaining} onClose={() => setExplaining(null)} />}
    </>
  );
}
