import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { DUMPS_KEPT, type Hosting } from '@/model/hosting/hosting.model';
import { describeMoment } from '@/model/time/date-label.util';

export function DumpSection({ dumps }: Pick<Hosting, 'dumps'>) {
  if (!dumps) return <Notice message="This server has no data folder, so it makes no dumps." />;
  return (
    <>
      <Group
        rows
        title="Backup"
        footnote={`The database is dumped daily, and the last ${DUMPS_KEPT} dumps stay on the server.`}
      >
        <Row
          icon="backup"
          label="Last dump"
          value={dumps.lastAt ? describeMoment(dumps.lastAt) : 'None yet'}
        />
      </Group>
      {dumps.failure && <Notice tone="danger" message={`The latest dump failed: ${dumps.failure}`} />}
    </>
  );
}
