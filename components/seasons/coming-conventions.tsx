import { router } from 'expo-router';

import { ConventionList } from '@/components/conventions/convention-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useProfile } from '@/hooks/use-profile';
import type { Convention } from '@/model/conventions/convention.model';

const addOne = { label: 'Add a convention', onPress: () => router.push('/curator/conventions') };

export function ComingConventions({ conventions }: { conventions: Convention[] }) {
  const isCurator = useProfile().data?.isCurator;
  if (conventions.length) return <ConventionList conventions={conventions} />;
  return (
    <EmptyState
      icon="festival"
      title="No conventions listed"
      message="Curators keep this list, and they have added none that is still to come."
      action={isCurator ? addOne : undefined}
    />
  );
}
