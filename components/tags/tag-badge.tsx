import { Chip } from '@/components/ui/chip';
import type { Tone } from '@/constants/theme';
import type { Tag } from '@/model/tags/episode.model';
import { TAG_NAMES } from '@/model/tags/tag.util';

export const toneOf = (tag: Tag): Tone => (tag === 'unknown' ? 'neutral' : tag);

export function TagBadge({ tag }: { tag: Tag }) {
  return <Chip label={TAG_NAMES[tag]} tone={toneOf(tag)} />;
}
