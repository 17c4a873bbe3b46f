import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/layout';
import { RatingPicker } from '@/components/ui/rating-picker';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listActions } from '@/hooks/list-actions';
import { useEntry } from '@/hooks/use-list';
import { lastEpisodeOf, readProgress } from '@/components/library/library.util';
import { SHELF_NAMES } from '@/model/list/shelf.util';
import { listStatusSchema, type ListStatus } from '@/model/list/list.model';
import type { TitleSummary } from '@/model/titles/title.model';

import { ProgressStepper } from './progress-stepper';

interface EntrySheetProps {
  title: TitleSummary;
  onClose: () => void;
}

/** Adds a title to the list or edits its entry. Each change is saved as it is made. */
export function EntrySheet({ title, onClose }: EntrySheetProps) {
  const entry = useEntry(title.id);
  const [draft, setDraft] = useState<string | null>(null);
  const progress = entry?.progress ?? 0;
  const last = lastEpisodeOf(title, entry, new Date());
  const typed = draft === null ? null : readProgress(draft, last);
  const statuses: ListStatus[] = last > 0 ? listStatusSchema.options : ['planned', 'dropped'];

  const setProgress = (episode: number | undefined) => {
    setDraft(null);
    if (episode !== undefined && episode !== progress) listActions.logTo(title, episode);
  };
  const setStatus = (status: ListStatus) => {
    setProgress(typed?.progress);
    listActions.setStatus(title, status);
  };
  const close = () => {
    setProgress(typed?.progress);
    onClose();
  };
  const remove = async () => {
    if (await listActions.remove(title)) onClose();
  };

  const footer = (
    <Inline wrap>
      {entry && <Button label="Remove" variant="danger" onPress={remove} />}
      <Column grow>
        <Button label="Done" variant="filled" disabled={!!typed?.error} onPress={close} />
      </Column>
    </Inline>
  );
  return (
    <Sheet title={title.name} onClose={close} footer={footer}>
      <SegmentedControl
        role="radio"
        label="Status"
        options={statuses.map((value) => ({ value, label: SHELF_NAMES[value] }))}
        value={entry?.status ?? null}
        onChange={setStatus}
      />
      {last === 0 && <Text color="quiet">You can log and rate it once it has aired.</Text>}
      {last > 0 && (
        <>
          <Column>
            <Text variant="label" color="quiet">
              Episodes watched{title.episodeCount ? `, of ${title.episodeCount}` : ''}
            </Text>
            <ProgressStepper
              progress={progress}
              last={last}
              draft={draft}
              onDraft={setDraft}
              onChange={setProgress}
            />
          </Column>
          <Column>
            <Text variant="label" color="quiet">
              Your rating
            </Text>
            <RatingPicker
              value={entry?.rating ?? null}
              onChange={(rating) => listActions.rate(title, rating)}
            />
          </Column>
        </>
      )}
      {entry?.status === 'completed' && (
        <Button label="Watch again" icon="replay" onPress={() => listActions.rewatch(title)} />
      )}
    </Sheet>
  );
}
