import { useState } from 'react';

import { EntryRating } from '@/components/rating/entry-rating';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Column, Inline } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listActions } from '@/hooks/list-actions';
import { useEntry } from '@/hooks/use-list';
import { useNow } from '@/hooks/use-now';
import { isRewatch } from '@/model/list/list-edit.util';
import { shelfSchema, type Shelf } from '@/model/list/list.model';
import { SHELF_NAMES, shelfOf } from '@/model/list/shelf.util';
import type { TitleSummary } from '@/model/titles/title.model';

import { DetailsForm } from './details-form';
import { readDetails, type Draft } from './details-form.util';
import { lastEpisodeOf, readProgress } from './library.util';
import { ProgressStepper } from './progress-stepper';

interface EntrySheetProps {
  title: TitleSummary;
  onClose: () => void;
}

/** Adds a title to the list or edits its entry. A tap is saved at once, and what is typed on leaving. */
export function EntrySheet({ title, onClose }: EntrySheetProps) {
  const entry = useEntry(title.id);
  const [draft, setDraft] = useState<string | null>(null);
  const [typedDetails, setTypedDetails] = useState<Draft>({});
  const progress = entry?.progress ?? 0;
  const last = lastEpisodeOf(title, entry, new Date(useNow()));
  const typed = draft === null ? null : readProgress(draft, last);
  const details = readDetails(typedDetails, entry ?? {});
  const shelves: Shelf[] = last > 0 ? shelfSchema.options : ['planned', 'dropped'];

  const setProgress = (episode: number | undefined) => {
    setDraft(null);
    if (episode !== undefined && episode !== progress) listActions.setProgress(title, episode);
  };
  const setShelf = (shelf: Shelf) => {
    setProgress(typed?.progress);
    if (!entry || shelf !== shelfOf(entry) || typed) listActions.setStatus(title, shelf);
  };
  const close = () => {
    if (entry && Object.keys(details.changes).length) listActions.setDetails(title, details.changes);
    setProgress(typed?.progress);
    onClose();
  };
  const remove = async () => {
    if (await listActions.remove(title)) onClose();
  };

  const hasError = !!typed?.error || Object.keys(details.errors).length > 0;
  const footer = (
    <Inline wrap>
      {entry && <Button label="Remove" variant="danger" onPress={remove} />}
      <Column grow>
        <Button label="Done" variant="filled" disabled={hasError} onPress={close} />
      </Column>
    </Inline>
  );
  return (
    <Sheet title={title.name} onClose={close} footer={footer}>
      <SegmentedControl
        role="radio"
        label="Status"
        options={shelves.map((value) => ({ value, label: SHELF_NAMES[value] }))}
        value={entry && shelfOf(entry)}
        onChange={setShelf}
      />
      {last === 0 && <Text color="quiet">You can log and rate it once it has aired.</Text>}
      {last > 0 && (
        <Column>
          <Text variant="label" color="quiet">
            Episodes watched{title.episodeCount ? `, of ${title.episodeCount}` : ''}
          </Text>
          <ProgressStepper
            progress={progress}
            last={last}
            isSteady={entry?.status === 'watching' && !isRewatch(entry)}
            draft={draft}
            onDraft={setDraft}
            onChange={setProgress}
          />
        </Column>
      )}
      {entry?.status === 'completed' && (
        <Button label="Watch again" icon="replay" onPress={() => listActions.rewatch(title)} />
      )}
      {entry && isRewatch(entry) && (
        <Group>
          <Text variant="small">{`This is a rewatch, so nothing up to episode ${entry.furthest} is hidden.`}</Text>
          <Button
            compact
            icon="shield"
            label="It's my first time"
            accessibilityHint="Hides the episodes that you have not logged"
            disabled={!!typed?.error}
            onPress={() => {
              setProgress(typed?.progress);
              listActions.closeShield(title);
            }}
          />
        </Group>
      )}
      {last > 0 && (
        <Column>
          <Text variant="label" color="quiet">
            Your rating
          </Text>
          <EntryRating title={title} />
        </Column>
      )}
      {entry && (
        <DetailsForm held={entry} draft={typedDetails} errors={details.errors} onChange={setTypedDetails} />
      )}
    </Sheet>
  );
}
