import { router } from 'expo-router';
import { useState } from 'react';

import { TitlePicker } from '@/components/curator/title-picker';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { TitleSummary } from '@/model/titles/title.model';

import { BarredList } from './barred-list';
import { DisputeList } from './dispute-list';

/** Leads to a title by search, or by a dispute. */
export function TitleChooser() {
  const [isPicking, setPicking] = useState(false);
  const open = ({ id }: TitleSummary) => router.push(`/curator/tags?titleId=${id}`);
  return (
    <Screen
      title="Tags"
      footer={<Button variant="filled" icon="search" label="Seed a title" onPress={() => setPicking(true)} />}
    >
      <DisputeList />
      <BarredList />
      {isPicking && <TitlePicker heading="Seed a title" onPick={open} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
