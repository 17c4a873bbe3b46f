import { and, eq } from 'drizzle-orm';

import { shieldApi } from '../../model/shield/shield.endpoints.ts';
import type { Revealed } from '../../model/shield/shield.model.ts';
import { parseEpisodeId } from '../../model/titles/title.util.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { episodeStories, titleStories } from './story.tables.ts';

async function revealEpisode(ctx: Context, id: string): Promise<Revealed> {
  const episode = parseEpisodeId(id);
  if (!episode) throw new Refusal(404, 'unknown_episode', `The catalogue has no episode ${id}.`);
  const title = ctx.catalog.current.title(episode.titleId);
  const [story] = await ctx.db
    .select()
    .from(episodeStories)
    .where(and(eq(episodeStories.titleId, title.id), eq(episodeStories.number, episode.number)));
  return { name: story?.name ?? null, text: story?.summary ?? null };
}

async function revealSynopsis(ctx: Context, id: string): Promise<Revealed> {
  const title = ctx.catalog.current.title(id);
  const [story] = await ctx.db.select().from(titleStories).where(eq(titleStories.titleId, title.id));
  return { name: null, text: story?.synopsis ?? null };
}

// The one way past the gate. It writes nothing, and is a POST so that no cache or prefetch holds its reply.
const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, shieldApi.reveal, ({ body }) =>
    body.kind === 'episode' ? revealEpisode(ctx, body.id) : revealSynopsis(ctx, body.id),
  );
};
export default routes;
