import type { WatchLink } from '../../model/watch/watch.model.ts';
import type { StreamingLink } from '../../model/titles/title.model.ts';

/** Each service's search page, up to the words searched for. */
const SEARCH_PAGES = {
  crunchyroll: 'https://www.crunchyroll.com/search?q=',
  netflix: 'https://www.netflix.com/search?q=',
  hidive: 'https://www.hidive.com/search?q=',
  hulu: 'https://www.hulu.com/search?q=',
  disneyplus: 'https://www.disneyplus.com/search?q=',
  primevideo: 'https://www.primevideo.com/search?phrase=',
  prime_jp: 'https://www.amazon.co.jp/s?i=instant-video&k=',
};

/** Searches for a name on the viewer's own services; if they have named none that works there, on the region's. */
export function searchesFor(name: string, choose: (links: StreamingLink[]) => WatchLink[]): WatchLink[] {
  const words = encodeURIComponent(name);
  const local = choose(
    Object.entries(SEARCH_PAGES).map(([service, page]) => ({ service, url: page + words, regions: [] })),
  );
  return local.some(({ owned }) => owned) ? local.filter(({ owned }) => owned) : local;
}
