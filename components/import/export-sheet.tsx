import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useShareExport } from '@/hooks/use-backup';
import type { ExportPreview } from '@/model/backup/backup.model';
import { countOf } from '@/model/titles/title-label.util';
import { messageOf } from '@/utils/api.util';

const SHOWN_NAMES = 10;

function namesOf(names: string[]): string {
  const more = names.length - SHOWN_NAMES;
  return names.slice(0, SHOWN_NAMES).join('; ') + (more > 0 ? `; and ${more.toLocaleString('en')} more` : '');
}

/** Says what an export holds and leaves out, and asks whether it may overwrite. */
export function ExportSheet({ preview, onClose }: { preview: ExportPreview; onClose: () => void }) {
  const share = useShareExport();
  const [overwrite, setOverwrite] = useState(false);
  const { entries, withoutId, withoutFurthest } = preview;
  return (
    <Sheet
      title="Export for MyAnimeList"
      onClose={onClose}
      footer={
        <Button
          label={`Export ${countOf(entries, 'title')}`}
          variant="filled"
          busy={share.isPending}
          onPress={() => share.mutate({ overwrite }, { onSuccess: onClose })}
        />
      }
    >
      <Text>Each title goes with its status, progress, rating, dates, notes, tags and rewatches.</Text>
      <Group rows>
        <SwitchRow
          label="Overwrite what is there"
          detail={
            overwrite
              ? 'Uploading the file replaces the entries that your MyAnimeList account already has.'
              : 'Uploading the file only adds the titles that your MyAnimeList account lacks.'
          }
          value={overwrite}
          onChange={setOverwrite}
        />
      </Group>
      <Group rows title="Left out" footnote="A backup holds all of these.">
        {withoutId.length > 0 && (
          <Row
            label={`${countOf(withoutId.length, 'title')} with no MyAnimeList id`}
            detail={namesOf(withoutId)}
          />
        )}
        {withoutFurthest.length > 0 && (
          <Row label="How far you got before starting over" detail={namesOf(withoutFurthest)} />
        )}
        <Row label="The filler that you skipped, and when each entry last changed" />
      </Group>
      {share.error && <Notice tone="danger" message={messageOf(share.error)} />}
    </Sheet>
  );
}
