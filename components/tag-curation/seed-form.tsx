import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RangeField } from '@/components/tags/range-field';
import { TagBars, TagLegend } from '@/components/tags/tag-bars';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Viewing } from '@/hooks/use-episodes';
import { useSetSeeds } from '@/hooks/use-tag-curation';
import { formatRanges, parseRanges, rangesOf } from '@/model/tags/episode-range.util';
import { tagSchema, type Tag } from '@/model/tags/episode.model';
import { previewSeeds, type SeedPreview } from '@/components/tag-curation/seed-preview.util';
import { TAG_NAMES } from '@/model/tags/tag.util';
import { countOf } from '@/model/titles/title-label.util';
import { messageOf } from '@/utils/api.util';
import { showToast } from '@/utils/toast.util';

const OPTIONS = tagSchema.options.map((value) => ({
  value,
  label: value === 'unknown' ? 'No seed' : TAG_NAMES[value],
}));

function Effects({ retagged, outvoted }: SeedPreview) {
  return (
    <Text variant="small" aria-live="polite" numberOfLines={6}>
      {retagged.length ? `${countOf(retagged.length, 'tag')} will change.` : 'No tag will change.'}
      {outvoted.length > 0 && ` Votes still decide ${formatRanges(rangesOf(outvoted))}.`}
    </Text>
  );
}

export function SeedForm({ viewing: { title, episodes } }: { viewing: Viewing }) {
  const [text, setText] = useState('');
  const [tag, setTag] = useState<Tag>('filler');
  const { mutate, isPending, error } = useSetSeeds();
  useDiscardGuard(text.trim() !== '');
  const parsed = parseRanges(text, episodes.length);
  const preview = previewSeeds(episodes, parsed.ranges ?? [], tag);
  const unseeded = episodes.filter(({ seed, aired }) => aired && !seed).map(({ number }) => number);

  const save = (seed: Tag | null) =>
    mutate(
      { titleId: title.id, episodes: text, tag: seed },
      {
        onSuccess: ({ changed }) => {
          setText('');
          showToast(`${seed ? 'Saved' : 'Restored'} the seed of ${countOf(changed, 'episode')}`);
        },
      },
    );

  return (
    <Column gap="md">
      <Column gap="xs">
        <RangeField multiline value={text} onChangeText={setText} parsed={parsed} style={styles.field} />
        {unseeded.length > 0 && !text && (
          <Button
            compact
            variant="plain"
            label={`Fill in the ${unseeded.length} without a seed`}
            onPress={() => setText(formatRanges(rangesOf(unseeded)))}
            style={styles.fill}
          />
        )}
      </Column>
      <SegmentedControl role="radio" label="Seed" options={OPTIONS} value={tag} onChange={setTag} />
      {episodes.length > 0 && (
        <Group title={parsed.ranges ? 'Preview' : 'Tags now'}>
          <TagBars episodes={preview.episodes} />
          <TagLegend episodes={preview.episodes} />
          {parsed.ranges && <Effects {...preview} />}
        </Group>
      )}
      {error && <Notice tone="danger" message={messageOf(error)} />}
      <Column gap="xs">
        <Button
          variant="filled"
          label="Save seeds"
          busy={isPending}
          disabled={!parsed.ranges}
          onPress={() => save(tag)}
        />
        <Button
          compact
          variant="plain"
          label="Restore the catalogue's seeds"
          disabled={!parsed.ranges || isPending}
          onPress={() => save(null)}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 72, textAlignVertical: 'top' },
  fill: { alignSelf: 'flex-start', paddingHorizontal: 4 },
});
