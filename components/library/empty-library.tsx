import { router } from 'expo-router';

import { ImportStatus } from '@/components/import/import-status';
import { EmptyState } from '@/components/ui/empty-state';
import { Button } from '@/components/ui/button';

export function EmptyLibrary() {
  return (
    <>
      <ImportStatus />
      <EmptyState
        icon="video-library"
        title="Your library is empty"
        message="Add what you are watching, or import the list you keep elsewhere."
      />
      <Button variant="filled" icon="search" label="Find a title" onPress={() => router.push('/search')} />
      <Button label="Import a list" onPress={() => router.push('/import')} />
    </>
  );
}
