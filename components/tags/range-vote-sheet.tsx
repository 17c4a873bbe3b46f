import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { vote } from '@/hooks/episode-actions';
import { mayDiscard } from '@/hooks/use-discard-guard';
import type { Viewing } from '@/hooks/use-episodes';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { isNewcomer } from '@/model/tags/vote.util';
import { parseVotableRanges, rangeVoteProblem } from '@/utils/tags/episode-view.util';
import { TAG_CHOICES, TAG_NAMES } from '@/model/tags/tag.util';
import { countOf } from '@/model/titles/title-label.util';
import type { TagChoice } from '@/model/titles/title.model';
import { showToast } from '@/utils/toast.util';

import { RangeField } from './range-field';

const OPTIONS = [
  ...TAG_CHOICES.map((value) => ({ value, label: TAG_NAMES[value] })),
  { value: 'withdraw', label: 'Withdraw' } as const,
];

interface RangeVoteSheetProps {
  viewing: Viewing;
  onClose: () => void;
}

export function RangeVoteSheet({ viewing: { title, episodes }, onClose }: RangeVoteSheetProps) {
  const [text, setText] = useState('');
  const [option, setOption] = useState<TagChoice | 'withdraw'>('filler');
  const parsed = parseVotableRanges(text, episodes);
  const choice = option === 'withdraw' ? null : option;

  const named = parsed.ranges?.flatMap(({ from, to }) => episodes.slice(from - 1, to)) ?? [];
  const chosen = choice ? named : named.filter(({ myVote }) => myVote);
  const profile = useProfile().data;
  const now = new Date(useNow());
  const problem = parsed.ranges && rangeVoteProblem(chosen, choice, !!profile && isNewcomer(profile, now));

  function cast() {
    const done = choice ? `Voted ${TAG_NAMES[choice]}` : 'Withdrew your vote';
    showToast(`${done} on ${countOf(chosen.length, 'episode')}`, vote(title, chosen, choice));
    onClose();
  }

  const label = choice ? `Vote ${TAG_NAMES[choice]}` : 'Withdraw my votes';
  return (
    <Sheet
      title="Vote on a range"
      onClose={async () => (await mayDiscard(!!text.trim())) && onClose()}
      footer={
        <>
          {!!problem && <Notice message={problem} />}
          <Button variant="filled" label={label} disabled={!parsed.ranges || !!problem} onPress={cast} />
        </>
      }
    >
      <RangeField autoFocus value={text} onChangeText={setText} parsed={parsed} />
      <SegmentedControl
        role="radio"
        label="Your vote"
        options={OPTIONS}
        value={option}
        onChange={setOption}
      />
    </Sheet>
  );
}
