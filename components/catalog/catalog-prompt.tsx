import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useCatalogState } from '@/hooks/use-catalog';
import { useProfile } from '@/hooks/use-profile';

import { titleCount } from './sync-label.util';

/** For a screen that lacks titles: leads to the full catalogue, or says that it is coming. Else it is nothing. */
export function CatalogPrompt() {
  const state = useCatalogState().data;
  const isOwner = useProfile().data?.isOwner;
  if (!state || state.stage === 'listed') return null;
  const size = titleCount(state.titles);
  if (state.stage === 'listing')
    return <Notice icon="sync" message={`The catalogue is coming in: ${size} so far.`} />;

  const isOff = state.stage === 'off';
  const fact = isOff
    ? `This server has ${size}, and fetches no new ones.`
    : `The catalogue has stopped at ${size}.`;
  if (!isOwner) return <Notice message={`${fact} Its owner can change that on the Server screen.`} />;
  return (
    <Column>
      <Notice message={fact} />
      <Button
        variant="filled"
        label={isOff ? 'Get the full catalogue' : 'See why'}
        onPress={() => router.push('/server')}
      />
    </Column>
  );
}
