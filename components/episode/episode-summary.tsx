import { ShieldedText } from '@/components/shield/shielded-text';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { useEpisode, type Viewing } from '@/hooks/use-episodes';
import { useOnline } from '@/hooks/use-online';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import type { Episode } from '@/model/tags/episode.model';
import { isListWrite } from '@/utils/list/list-view.util';
import { messageOf } from '@/utils/api.util';

function OpenSummary({ titleId, episode }: { titleId: string; episode: Episode }) {
  const { data, error, isFetching, refetch } = useEpisode(titleId, episode.id);
  const online = useOnline();
  // Until a log has landed, the server still withholds what it opens.
  const isLogging = usePendingWrites().some(
    (write) => isListWrite(write) && write.payload.titleId === titleId,
  );

  function absence(): string {
    if (!online && (!data || isLogging)) return 'The summary opens at the next connection.';
    if (error) return messageOf(error);
    return !data || isLogging || isFetching
      ? 'Fetching the summary…'
      : 'The catalogue has no summary for this episode.';
  }
  return (
    <Group>
      {!!episode.name && <Text variant="strong">{episode.name}</Text>}
      <Text color={data?.summary ? 'text' : 'quiet'}>{data?.summary ?? absence()}</Text>
      {!!error && online && !data?.summary && <Button compact label="Try again" onPress={() => refetch()} />}
    </Group>
  );
}

export function EpisodeSummary({
  viewing: { title, entry },
  episode,
}: {
  viewing: Viewing;
  episode: Episode;
}) {
  const furthest = entry?.furthest ?? 0;
  return (
    <ShieldedText
      item={{ kind: 'episode', id: episode.id }}
      hidden={episode.number > furthest}
      reason={furthest ? `You are at episode ${furthest}.` : 'You have not logged an episode yet.'}
    >
      <OpenSummary titleId={title.id} episode={episode} />
    </ShieldedText>
  );
}
