import { foldName, holdsWords } from '../../model/titles/name-fold.util.ts';
import { genresReplySchema, searchQuerySchema, searchReplySchema } from '../../model/search/search.model.ts';
import { summarize } from '../../model/titles/title.util.ts';
import type { FeatureRoutes } from '../http/routes.ts';
import { genresOf, popularTitlesOf } from './browse.service.ts';
import { searchIndexOf, searchTitles } from './search.service.ts';

const RESULTS = 25;

const routes: FeatureRoutes = async (app, { ctx }) => {
  // Built now, so that the first search does not wait for it.
  searchIndexOf(ctx.catalog.current);

  const response = { 200: searchReplySchema };

  app.get('/search', { schema: { querystring: searchQuerySchema, response } }, async ({ query }) => ({
    results: searchTitles(ctx.catalog.current, query.q, RESULTS).map(({ title, name }) => ({
      title: summarize(title),
      matchedName: name === title.name || holdsWords(foldName(title.name), foldName(query.q)) ? null : name,
    })),
  }));

  app.get('/search/popular', { schema: { response } }, async () => ({
    results: popularTitlesOf(ctx.catalog.current).map((title) => ({
      title: summarize(title),
      matchedName: null,
    })),
  }));

  app.get('/genres', { schema: { response: { 200: genresReplySchema } } }, async () => ({
    genres: genresOf(ctx.catalog.current),
  }));
};
export default routes;
