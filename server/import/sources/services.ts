import type { ListService } from '../../../model/import/import.model.ts';
import type { Settings } from '../../settings.ts';
import { anilistService } from './anilist-service.ts';
import type { ListSource } from './list-source.ts';
import { malService } from './mal-service.ts';

const MAL_API = 'https://api.myanimelist.net/v2';

/** The list services that the operator has set up. */
export function servicesOf({ MAL_URL, MAL_CLIENT_ID, ANILIST_URL }: Settings): Map<ListService, ListSource> {
  const services = new Map<ListService, ListSource>();
  if (MAL_CLIENT_ID) services.set('mal', malService(MAL_URL ?? MAL_API, MAL_CLIENT_ID));
  if (ANILIST_URL) services.set('anilist', anilistService(ANILIST_URL));
  return services;
}
