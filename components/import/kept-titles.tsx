import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { listActions } from '@/hooks/list-actions';
import { useKeptTitles, type Kept } from '@/hooks/use-import';
import type { ImportJob } from '@/model/import/import.model';
import { countOf } from '@/model/titles/title-label.util';
import { describeKept, takeWrite } from '@/utils/import/kept.util';

const SHOWN = 3;

function take(kept: Kept[]): void {
  const edits = kept.map(({ title, here, offered }) => ({
    title,
    write: takeWrite(title.id, here, offered),
  }));
  listActions.apply(
    edits,
    `Took the imported values for ${kept.length === 1 ? kept[0]?.title.name : countOf(kept.length, 'title')}`,
  );
}

function KeptRow({ kept }: { kept: Kept }) {
  const { here, offered } = describeKept(kept.here, kept.offered);
  return (
    <Row
      label={kept.title.name}
      detail={`Here: ${here}\nImported: ${offered}`}
      trailing={
        <Button
          compact
          label="Take"
          aria-label={`Take the imported values for ${kept.title.name}`}
          onPress={() => take([kept])}
        />
      }
    />
  );
}

/** The titles that a job left as the viewer had them, each with a way to take the source's values. */
export function KeptTitles({ job }: { job: ImportJob }) {
  const titles = useKeptTitles(job);
  const [isOpen, setOpen] = useState(false);
  if (!titles.length) return null;
  const takeAll = () => {
    setOpen(false);
    take(titles);
  };
  return (
    <>
      <Group rows title="Kept as you had them" footnote="You edited these here, or are further along.">
        {titles.slice(0, SHOWN).map((kept) => (
          <KeptRow key={kept.title.id} kept={kept} />
        ))}
        {titles.length > SHOWN && (
          <Row
            icon="more-horiz"
            label={`Show all ${titles.length.toLocaleString('en')} kept`}
            onPress={() => setOpen(true)}
          />
        )}
      </Group>
      {isOpen && (
        <Sheet
          title="Kept as you had them"
          scroll={false}
          onClose={() => setOpen(false)}
          footer={<Button label="Take all imported values" onPress={takeAll} />}
        >
          <List
            data={titles}
            keyExtractor={({ title }) => title.id}
            renderItem={({ item }) => <KeptRow kept={item} />}
          />
        </Sheet>
      )}
    </>
  );
}
