import { useState } from 'react';

import { ConventionList } from '@/components/conventions/convention-list';
import { ConventionSheet } from '@/components/conventions/convention-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useConventions } from '@/hooks/use-conventions';
import type { Convention } from '@/model/conventions/convention.model';

export default function ConventionsScreen() {
  const query = useConventions();
  const [editing, setEditing] = useState<{ convention?: Convention } | null>(null);
  const add = { label: 'Add a convention', onPress: () => setEditing({}) };
  return (
    <Screen
      title="Conventions"
      scroll={false}
      actions={!!query.data?.length && <IconButton icon="add" {...add} />}
    >
      <QueryView
        query={query}
        empty={{
          when: (conventions) => !conventions.length,
          icon: 'festival',
          title: 'No conventions yet',
          message: 'Those that you add show in Seasons until their last day.',
          action: add,
        }}
      >
        {(conventions) => (
          <ConventionList conventions={conventions} onEdit={(convention) => setEditing({ convention })} />
        )}
      </QueryView>
      {editing && <ConventionSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
