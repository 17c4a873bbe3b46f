import type { ApiClient } from '../../testing/api-client.ts';

export const malIdsOf = (items: { title: { id: string } }[]): number[] =>
  items.map(({ title }) => Number(title.id.replace('mal-', '')));

export const feedOf = async (viewer: ApiClient, query = ''): Promise<number[]> =>
  malIdsOf((await viewer.get(`/feed?${query}`)).items);

/** Every card, page after page. */
export async function wholeFeedOf(viewer: ApiClient, query = ''): Promise<number[]> {
  const malIds: number[] = [];
  for (let after: string | null = ''; after !== null;) {
    const page = await viewer.get(`/feed?${query}${after && `&after=${after}`}`);
    malIds.push(...malIdsOf(page.items));
    after = page.next;
  }
  return malIds;
}

/** Completes titles with a rating each. */
export const rate = (viewer: ApiClient, ratings: Record<number, number>): Promise<void> =>
  viewer.sync(
    'list',
    Object.entries(ratings).map(([malId, rating]) => ({
      titleId: `mal-${malId}`,
      status: 'completed',
      rating,
    })),
  );

export const range = (first: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => first + index);
