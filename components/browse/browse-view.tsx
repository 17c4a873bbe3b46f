import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FACTOR_LOOKS } from '@/components/feed/factor-looks';
import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Strip } from '@/components/ui/shelf';
import { useBrowse } from '@/hooks/use-browse';
import { describeBrowsing, describePeriod } from '@/model/browse/browse-label.util';
import type { BrowseFilters, BrowseOrder } from '@/model/browse/browse.model';
import { TRAIT_FACTORS, type TraitFactor } from '@/model/feed/feed.model';
import { countOf } from '@/model/titles/title-label.util';

import { BrowseGrid } from './browse-grid';
import { NAME_LABELS, NameSheet } from './name-sheet';
import { PeriodSheet } from './period-sheet';

const ORDERS = [
  { value: 'match', label: 'My match' },
  { value: 'members', label: 'Members' },
  { value: 'score', label: 'Score' },
] as const;

interface BrowseViewProps {
  filters: BrowseFilters;
  /** Gets the filters that change; one that is cleared is undefined. */
  onChange: (change: BrowseFilters) => void;
}

export function BrowseView({ filters, onChange }: BrowseViewProps) {
  const [order, setOrder] = useState<BrowseOrder>('match');
  const [hideSeen, setHideSeen] = useState(false);
  const [picking, setPicking] = useState<TraitFactor | 'period' | null>(null);
  const browsing = useBrowse({ ...filters, order, hideSeen });
  const total = browsing.data?.total;
  const close = () => setPicking(null);

  const pickers = [
    { key: 'period' as const, name: 'Year', value: describePeriod(filters), icon: 'calendar-month' as const },
    ...TRAIT_FACTORS.map((key) => ({
      key,
      name: NAME_LABELS[key],
      value: filters[key],
      icon: FACTOR_LOOKS[key].icon,
    })),
  ];
  const empty = total
    ? {
        title: 'You have seen them all',
        action: { label: 'Show seen titles', onPress: () => setHideSeen(false) },
      }
    : { title: 'No title fits', message: 'Take a filter away, or pick another.' };
  return (
    <Screen
      title={describeBrowsing(filters) || 'Browse'}
      subtitle={total === undefined ? ' ' : countOf(total, 'title')}
      scroll={false}
    >
      <Strip>
        <ChoiceChip label="Hide seen" selected={hideSeen} onPress={() => setHideSeen(!hideSeen)} />
        {pickers.map(({ key, name, value, icon }) => (
          <Button
            key={key}
            compact
            icon={icon}
            label={value || name}
            aria-label={`${name}: ${value || 'any'}`}
            variant={value ? 'tinted' : 'neutral'}
            onPress={() => setPicking(key)}
            style={styles.picker}
          />
        ))}
      </Strip>
      <SegmentedControl role="radio" label="Order" options={ORDERS} value={order} onChange={setOrder} />
      <BrowseGrid
        key={JSON.stringify([filters, order, hideSeen])}
        browsing={browsing}
        empty={{ icon: 'search', ...empty }}
      />
      {picking === 'period' && <PeriodSheet filters={filters} onChange={onChange} onClose={close} />}
      {picking && picking !== 'period' && (
        <NameSheet
          factor={picking}
          value={filters[picking]}
          onChange={(name) => onChange({ [picking]: name })}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: 12 },
});
