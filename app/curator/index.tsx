import { router } from 'expo-router';
import { useState } from 'react';

import { TitlePicker } from '@/components/curator/title-picker';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';

export default function CuratorScreen() {
  const [editor, setEditor] = useState<'path' | 'links' | null>(null);
  return (
    <Screen title="Curator" subtitle="Every viewer sees what you save">
      <Group title="Stories" rows>
        <Row
          icon="route"
          label="Watch paths"
          detail="Order, kinds and chapters"
          onPress={() => setEditor('path')}
        />
        <Row
          icon="sell"
          label="Episode tags"
          detail="The tags that votes start from"
          onPress={() => router.push('/curator/tags')}
        />
      </Group>
      <Group title="Streaming" rows>
        <Row
          icon="link"
          label="Streaming links"
          detail="Where a title plays"
          onPress={() => setEditor('links')}
        />
        <Row
          icon="public"
          label="Services"
          detail="The regions that each works in"
          onPress={() => router.push('/curator/services')}
        />
      </Group>
      <Group title="Events" rows>
        <Row
          icon="calendar-month"
          label="Conventions"
          detail="Names, cities and dates"
          onPress={() => router.push('/curator/conventions')}
        />
      </Group>
      {editor && (
        <TitlePicker
          heading={editor === 'path' ? 'Whose watch path?' : 'Whose links?'}
          onPick={({ id }) => router.push(`/curator/${editor}/${id}`)}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
