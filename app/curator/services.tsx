import { useState } from 'react';

import { ServiceSheet, type ListedService } from '@/components/curator/service-sheet';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/hooks/use-watch';
import { describeCoverage } from '@/model/watch/services.util';

const NEW_SERVICE: ListedService = { id: '', name: '', coverage: 'only', regions: [], edited: false };

export default function CuratorServicesScreen() {
  const [open, setOpen] = useState<ListedService | null>(null);
  return (
    <Screen title="Services">
      <QueryView query={useServices()}>
        {({ services }) => (
          <>
            <Group rows footnote="A link that names no regions works wherever its service does.">
              {services.map((service) => (
                <Row
                  key={service.id}
                  label={service.name}
                  detail={describeCoverage(service)}
                  onPress={() => setOpen(service)}
                />
              ))}
            </Group>
            <Button label="Add a service" icon="add" onPress={() => setOpen(NEW_SERVICE)} />
            {open && <ServiceSheet service={open} others={services} onClose={() => setOpen(null)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
