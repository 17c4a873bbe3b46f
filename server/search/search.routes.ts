import { searchApi } from '../../model/search/search.endpoints.ts';
import { foldName, holdsWords } from '../../model/titles/name-fold.util.ts';
import { summarize } from '../../model/titles/title.util.ts';
import { route, type FeatureRoutes } from '../http/routes.ts';
import { genresOf, popularTitlesOf } from './browse.service.ts';
import { searchTitles } from './search.service.ts';

const RESULTS = 25;

const routes: FeatureRoutes = async (app, { ctx }) => {
  route(app, searchApi.titles, async ({ query }) => ({
    results: searchTitles(ctx.catalog.current, query.q, RESULTS).map(({ title, name }) => ({
      title: summarize(title),
      matchedName: name === title.name || holdsWords(foldName(title.name), foldName(query.q)) ? null : name,
    })),
  }));

  route(app, searchApi.popular, async () => ({
    results: popularTitlesOf(ctx.catalog.current).map((title) => ({
      title: summarize(title),
      matchedName: null,
    })),
  }));

  route(app, searchApi.genres, async () => ({
    genres: genresOf(ctx.catalog.current),
  }));
};
export default routes;
