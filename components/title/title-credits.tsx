import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrowseChip } from '@/components/browse/browse-chip';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import type { BrowseFilters } from '@/model/browse/browse.model';
import type { TraitFactor } from '@/model/feed/feed.model';
import { seasonOf } from '@/model/seasons/anime-season.util';
import type { TitleDetail } from '@/model/titles/title.model';

import { Section } from './section';

const SHOWN_CHIPS = 7;
const SHOWN_NAMES = 4;

function Credit({ heading, links }: { heading: string; links: BrowseFilters[] }) {
  const [showsAll, setShowsAll] = useState(false);
  if (!links.length) return null;
  const shown = showsAll ? links : links.slice(0, SHOWN_CHIPS);
  return (
    <Section heading={heading} tight>
      <Inline wrap style={styles.chips}>
        {shown.map((filters, place) => (
          <BrowseChip key={place} filters={filters} />
        ))}
        {shown.length < links.length && (
          <Button
            compact
            variant="plain"
            label={`${links.length - shown.length} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Inline>
    </Section>
  );
}

const linksTo = (factor: TraitFactor, names: string[]): BrowseFilters[] =>
  [...new Set(names)].map((name) => ({ [factor]: name }));

export function TitleCredits({ title }: { title: TitleDetail }) {
  const { startDate } = title;
  const period = startDate ? [seasonOf(startDate) ?? { year: Number(startDate) }] : [];
  const names = [...new Set([title.name, title.originalName, ...title.altNames])].slice(1, SHOWN_NAMES);
  return (
    <>
      <Credit
        heading={title.studios.length ? 'Studio and season' : 'Season'}
        links={[...linksTo('studio', title.studios), ...period]}
      />
      <Credit heading="Cast" links={linksTo('voiceActor', title.voiceActors)} />
      {names.length > 0 && (
        <Section heading="Other names">
          <Text selectable variant="small" style={styles.names}>
            {names.join('\n')}
          </Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  names: { paddingHorizontal: space.xs },
});
