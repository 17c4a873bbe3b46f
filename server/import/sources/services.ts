import type { ListService } from '../../../model/import/import.model.ts';
import { malAccessOf } from '../../catalog/mal-access.ts';
import type { Context } from '../../context.ts';
import { anilistService } from './anilist-service.ts';
import type { ListSource } from './list-source.ts';
import { malService } from './mal-service.ts';

/** The list services that the server is set up for at present. */
export async function servicesOf(
  ctx: Pick<Context, 'settings' | 'db'>,
): Promise<Map<ListService, ListSource>> {
  const services = new Map<ListService, ListSource>();
  const mal = await malAccessOf(ctx);
  if (mal) services.set('mal', malService(mal.url, mal.clientId));
  if (ctx.settings.ANILIST_URL) services.set('anilist', anilistService(ctx.settings.ANILIST_URL));
  return services;
}
