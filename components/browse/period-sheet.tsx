import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { Column, Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useNow } from '@/hooks/use-now';
import type { BrowseFilters } from '@/model/browse/browse.model';
import { SEASON_NAMES, seasonAt, SEASONS } from '@/model/seasons/anime-season.util';

const OLDEST_LISTED = 1960;

interface PeriodSheetProps {
  filters: BrowseFilters;
  onChange: (period: Pick<BrowseFilters, 'year' | 'season'>) => void;
  onClose: () => void;
}

export function PeriodSheet({ filters: { year, season }, onChange, onClose }: PeriodSheetProps) {
  const thisYear = seasonAt(useNow()).year;
  const years = Array.from({ length: thisYear + 2 - OLDEST_LISTED }, (_, back) => thisYear + 1 - back);
  const footer = (
    <Inline wrap>
      <Button
        variant="neutral"
        label="Clear"
        onPress={() => onChange({ year: undefined, season: undefined })}
      />
      <Column grow>
        <Button variant="filled" label="Done" onPress={onClose} />
      </Column>
    </Inline>
  );
  return (
    <Sheet title="Year and season" onClose={onClose} footer={footer}>
      <Inline wrap role="group" aria-label="Season">
        {SEASONS.map((each) => (
          <ChoiceChip
            key={each}
            label={SEASON_NAMES[each]}
            selected={each === season}
            onPress={() => onChange({ year: year ?? thisYear, season: each === season ? undefined : each })}
          />
        ))}
      </Inline>
      <Inline wrap role="radiogroup" aria-label="Year">
        {years.map((each) => (
          <ChoiceChip
            key={each}
            role="radio"
            label={`${each}`}
            selected={each === year}
            onPress={() => onChange({ year: each })}
          />
        ))}
      </Inline>
    </Sheet>
  );
}
