import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { useRemoveClientId, useSyncStatus } from '@/hooks/use-catalog';

import { ClientIdForm } from './client-id-form';
import { SourceProgressView } from './source-progress';

const REMOVAL = {
  title: 'Remove the client id?',
  message: 'The sync and import by MyAnimeList username stop until you enter one again. The titles stay.',
  action: 'Remove',
};

const CLIENT_ID_STATES = { app: 'Saved', environment: 'Set by MAL_CLIENT_ID' };

/** The owner's view of the catalogue: how to get all of it, and how far that is. */
export function CatalogSection() {
  const status = useSyncStatus();
  const removal = useRemoveClientId();
  const remove = async () => (await confirm(REMOVAL)) && removal.mutate();
  return (
    <QueryView query={status}>
      {({ titles, clientIdFrom, sources }) => (
        <Column>
          <Group rows title="Catalogue">
            <Row label="Titles" value={titles.toLocaleString('en')} />
          </Group>
          {!clientIdFrom && <ClientIdForm />}
          {sources.map((progress) => (
            <SourceProgressView key={progress.id} progress={progress} />
          ))}
          {clientIdFrom && (
            <Group rows>
              <Row label="MyAnimeList client id" value={CLIENT_ID_STATES[clientIdFrom]} />
              {clientIdFrom === 'app' && <Row danger label="Remove the client id" onPress={remove} />}
            </Group>
          )}
        </Column>
      )}
    </QueryView>
  );
}
