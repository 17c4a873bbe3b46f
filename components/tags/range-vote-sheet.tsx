import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { vote } from '@/hooks/episode-actions';
import { mayDiscard } from '@/hooks/use-discard-guard';
import type { Viewing } from '@/hooks/use-episodes';
import { parseVotableRanges } from '@/utils/tags/episode-view.util';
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

  function cast() {
    const chosen = parsed.ranges?.flatMap(({ from, to }) => episodes.slice(from - 1, to)) ?? [];
    const done = choice ? `Voted ${TAG_NAMES[choice]}` : 'Withdrew your vote';
    showToast(`${done} on ${countOf(chosen.length, 'episode')}`, vote(title, chosen, choice));
    onClose();
  }

  const label = choice ? `Vote ${TAG_NAMES[choice]}` : 'Withdraw my votes';
  return (
    <Sheet
      title="Vote on a range"
      onClose={async () => (await mayDiscard(!!text.trim())) && onClose()}
      footer={<Button variant="filled" label={label} disabled={!parsed.ranges} onPress={cast} />}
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
