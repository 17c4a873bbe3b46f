import { Group } from '@/components/ui/group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Episode } from '@/model/tags/episode.model';
import { WORTH_QUORUM } from '@/model/tags/tag.util';
import { countOf } from '@/model/titles/title-label.util';

function describe({ worthMarks }: Episode): string {
  const marks = worthMarks
    ? countOf(worthMarks, 'viewer') + (worthMarks === 1 ? ' says so' : ' say so')
    : 'Nobody has said so';
  return worthMarks < WORTH_QUORUM
    ? `${marks}. From ${WORTH_QUORUM}, skipping points it out.`
    : `${marks}, so skipping points it out.`;
}

/** Only filler takes this mark. */
export function WorthMark({ episode, onMark }: { episode: Episode; onMark: (isWorth: boolean) => void }) {
  return (
    <Group rows>
      <SwitchRow
        label="Worth watching anyway"
        detail={describe(episode)}
        value={episode.myMark}
        onChange={onMark}
      />
    </Group>
  );
}
