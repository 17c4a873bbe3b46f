import { malAccessOf, malUrlOf } from '../../catalog/mal-access.ts';
import { Refusal } from '../../http/refusal.ts';
import type { Settings } from '../../settings.ts';
import { SourceClient, SourceError, type SourceAddress } from '../source-client.ts';
import type { Source } from '../source.ts';
import { rankingReply } from './mal-replies.ts';
import { syncDetails } from './sync-details.ts';
import { syncRanking } from './sync-ranking.ts';

const CHECK_TIMEOUT_MS = 15_000;

const addressFor = (url: string, clientId: string): SourceAddress => ({
  url,
  headers: { 'X-MAL-CLIENT-ID': clientId },
});

/** MyAnimeList's API v2. It has every title, but no cast, episodes or streaming links. */
export const malSource: Source = {
  id: 'mal',
  name: 'MyAnimeList',
  lock: 'malSync',
  defaultRate: 30,
  async addressOf(ctx) {
    const access = await malAccessOf(ctx);
    return access && addressFor(access.url, access.clientId);
  },
  listings: {
    'ranking-all': syncRanking('ranking-all'),
    'ranking-airing': syncRanking('ranking-airing'),
    'ranking-upcoming': syncRanking('ranking-upcoming'),
  },
  listingPages: 60,
  titleKind: 'details',
  steps: { details: syncDetails },
};

/** Refuses unless the service answers a request with this client id. */
export async function checkClientId(settings: Settings, clientId: string): Promise<void> {
  const options = {
    perMinute: malSource.defaultRate,
    signal: AbortSignal.timeout(CHECK_TIMEOUT_MS),
    retries: false,
  };
  const client = new SourceClient(addressFor(malUrlOf(settings), clientId), options);
  try {
    if (await client.read('anime/ranking?ranking_type=bypopularity&limit=1', rankingReply)) return;
  } catch (error) {
    if (error instanceof SourceError && [400, 401, 403].includes(error.status ?? 0)) {
      const message = "MyAnimeList doesn't know this id. Copy the Client ID, not the Client Secret.";
      throw new Refusal(422, 'bad_client_id', message);
    }
  }
  const message =
    "MyAnimeList isn't answering this server, so the id wasn't saved. Try again in a few minutes.";
  throw new Refusal(424, 'source_unavailable', message);
}
