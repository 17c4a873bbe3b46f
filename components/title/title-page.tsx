import { useState } from 'react';

import { VotePrompt } from '@/components/tags/vote-prompt';
import { Inline } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { WatchButton } from '@/components/watch/watch-button';
import type { Viewing } from '@/hooks/use-episodes';

import type { Jump } from './episode-list';
import { EpisodesTab } from './episodes-tab';
import { NextStepButton } from './next-step-button';
import { OverviewTab } from './overview-tab';
import { SkipBanner } from './skip-banner';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'episodes', label: 'Episodes' },
] as const;
type Tab = (typeof TABS)[number]['value'];

export function TitlePage({ viewing }: { viewing: Viewing }) {
  const [tab, setTab] = useState<Tab>('overview');
  const [jump, setJump] = useState<Jump | null>(null);
  const hasTabs = viewing.episodes.length > 1;

  const follow = (episode: number) => setJump({ episode });
  const jumpTo = (episode: number) => {
    follow(episode);
    setTab('episodes');
  };
  const switchTo = (chosen: Tab) => {
    setJump(null);
    setTab(chosen);
  };

  const footer = (
    <>
      <VotePrompt />
      <Inline>
        <WatchButton titleId={viewing.title.id} />
        <NextStepButton viewing={viewing} onMoved={follow} />
      </Inline>
    </>
  );
  return (
    <Screen title={viewing.title.name} scroll={false} footer={footer}>
      {hasTabs && <SegmentedControl label="Sections" options={TABS} value={tab} onChange={switchTo} />}
      <SkipBanner viewing={viewing} onSkipped={follow} />
      {hasTabs && tab === 'episodes' ? (
        <EpisodesTab viewing={viewing} jump={jump} onJump={jumpTo} />
      ) : (
        <OverviewTab viewing={viewing} onJump={jumpTo} />
      )}
    </Screen>
  );
}
