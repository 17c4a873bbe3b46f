import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useViewing } from '@/hooks/use-episodes';

import { DisputeList } from './dispute-list';
import { SeedForm } from './seed-form';
import { VoterList } from './voter-list';

const SECTIONS = [
  { value: 'seeds', label: 'Seeds' },
  { value: 'disputes', label: 'Disputes' },
  { value: 'voters', label: 'Voters' },
] as const;
export type Section = (typeof SECTIONS)[number]['value'];

export function TitleCuration({ titleId, opening }: { titleId: string; opening: Section }) {
  const [section, setSection] = useState(opening);
  const viewing = useViewing(titleId);
  return (
    <Screen title="Tags" subtitle={viewing.data?.title.name}>
      <SegmentedControl label="Sections" options={SECTIONS} value={section} onChange={setSection} />
      {/* Hidden, not unmounted, so that a pasted list survives a look at the disputes. */}
      <View style={section !== 'seeds' && styles.hidden}>
        <QueryView query={viewing}>{(data) => <SeedForm viewing={data} />}</QueryView>
      </View>
      {section === 'disputes' && <DisputeList titleId={titleId} />}
      {section === 'voters' && <VoterList titleId={titleId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
