import type { Profile } from '../../model/profile/profile.model.ts';
import { serviceIdOf, servesRegion } from '../../model/watch/services.util.ts';
import type { StreamingLink } from '../../model/titles/title.model.ts';
import { HTTPS_ADDRESS, type Service, type WatchLink } from '../../model/watch/watch.model.ts';

export type Audience = Pick<Profile, 'region' | 'ownedServices'>;

/** A catalogue's links as a curator would have entered them: https only, and services by id. */
export function tidyLinks(links: readonly StreamingLink[]): StreamingLink[] {
  return links
    .map(({ service, url, regions }) => ({
      service: serviceIdOf(service),
      url: url.replace(/^http:/i, 'https:'),
      regions,
    }))
    .filter(({ service, url }) => service && HTTPS_ADDRESS.test(url));
}

/**
 * Returns the function that keeps the links that work in a viewer's region, owned services first and
 * otherwise in their order. A link's own regions win over its service's.
 */
export function linkChooser(
  services: readonly Service[],
  { region, ownedServices }: Audience,
): (links: readonly StreamingLink[]) => WatchLink[] {
  const names = new Map(services.map(({ id, name }) => [id, name]));
  const local = new Set(services.filter((service) => servesRegion(service, region)).map(({ id }) => id));
  const owned = new Set(ownedServices.map(serviceIdOf));
  return (links) =>
    links
      .filter(({ service, regions }) => (regions.length ? regions.includes(region) : local.has(service)))
      .map(({ service, url }) => ({
        service,
        serviceName: names.get(service) ?? service,
        url,
        owned: owned.has(service),
      }))
      .sort((a, b) => Number(b.owned) - Number(a.owned));
}
