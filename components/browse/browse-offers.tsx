import { StyleSheet } from 'react-native';

import { FACTOR_LOOKS } from '@/components/feed/factor-looks';
import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Strip } from '@/components/ui/shelf';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { describeBrowsing } from '@/model/browse/browse-label.util';
import type { BrowseOffer } from '@/model/browse/browse.model';
import { TRAIT_FACTORS } from '@/model/feed/feed.model';
import { countOf } from '@/model/titles/title-label.util';

import { BrowseChip } from './browse-chip';
import { openBrowse } from './open-browse';

/** What the typed words name besides titles. */
export function BrowseOffers({ offers }: { offers: BrowseOffer[] }) {
  if (!offers.length) return null;
  return (
    <Group rows style={styles.spaced}>
      {offers.map(({ filters, total }) => {
        const factor = TRAIT_FACTORS.find((each) => filters[each]);
        const label = describeBrowsing(filters);
        return (
          <Row
            key={`${factor} ${label}`}
            icon={factor ? FACTOR_LOOKS[factor].icon : 'calendar-month'}
            label={label}
            detail={`Browse ${countOf(total, 'title')}`}
            onPress={() => openBrowse(filters)}
          />
        );
      })}
    </Group>
  );
}

/** Ways into Browse, before anything is typed. */
export function BrowseOpeners({ offers }: { offers: BrowseOffer[] }) {
  if (!offers.length) return null;
  return (
    <Column gap="xs" style={styles.spaced}>
      <Text role="heading" variant="label" color="quiet">
        Browse
      </Text>
      <Strip>
        {offers.map(({ filters }) => (
          <BrowseChip
            key={describeBrowsing(filters)}
            filters={filters}
            icon={filters.year ? 'calendar-month' : undefined}
          />
        ))}
      </Strip>
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: space.sm },
});
