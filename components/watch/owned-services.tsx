import { ChoiceChip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Inline } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-watch';
import { serviceIdOf, servesRegion } from '@/model/watch/services.util';
import type { Service } from '@/model/watch/watch.model';

/** The services of the viewer's region, and any that they own from another, to switch on and off. */
export function OwnedServices() {
  const { data: profile } = useProfile();
  const query = useServices();
  const { mutate } = useUpdateProfile();
  if (!profile) return null;

  const owned = profile.ownedServices.map(serviceIdOf);
  const isOffered = (service: Service) => owned.includes(service.id) || servesRegion(service, profile.region);
  const toggle = (id: string) =>
    mutate({
      ownedServices: owned.includes(id) ? owned.filter((other) => other !== id) : [...owned, id],
      was: { ownedServices: profile.ownedServices },
    });

  return (
    <Group title="Streaming services you have" footnote="Watch opens these first.">
      <QueryView
        query={query}
        empty={{
          when: ({ services }) => !services.some(isOffered),
          icon: 'public',
          title: 'None in your region',
          message: 'No known service works there. Check that your region is right.',
        }}
      >
        {({ services }) => (
          <Inline wrap>
            {services.filter(isOffered).map(({ id, name }) => (
              <ChoiceChip key={id} label={name} selected={owned.includes(id)} onPress={() => toggle(id)} />
            ))}
          </Inline>
        )}
      </QueryView>
    </Group>
  );
}
