import { QueryView } from '@/components/ui/query-view';
import { useHosting } from '@/hooks/use-hosting';

import { DumpSection } from './dump-section';
import { PeopleSection } from './people-section';

export function HostingSections() {
  return (
    <QueryView query={useHosting()}>
      {(hosting) => (
        <>
          <PeopleSection hosting={hosting} />
          <DumpSection dumps={hosting.dumps} />
        </>
      )}
    </QueryView>
  );
}
