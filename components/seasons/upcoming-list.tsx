import { StyleSheet } from 'react-native';

import { CatalogPrompt } from '@/components/catalog/catalog-prompt';
import { ReminderButton, ReminderNote } from '@/components/reminders/reminder-toggle';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useHype } from '@/hooks/use-seasons';
import { describeDate, describeTime, deviceDay } from '@/model/time/date-label.util';
import type { Premiere } from '@/model/seasons/season.model';
import { FORMAT_NAMES } from '@/model/titles/title-label.util';

/** An air time is shown as the viewer's own date, which may not be Japan's. */
function describeStart({ startsAt, startDate }: Premiere['title']): string {
  if (startsAt) return `${describeDate(deviceDay(startsAt))}, ${describeTime(startsAt)}`;
  return startDate ? describeDate(startDate) : 'No date yet';
}

function PremiereRow({ premiere }: { premiere: Premiere }) {
  const colors = useColors();
  const { title } = premiere;
  const { hyped, hypeCount, toggle } = useHype(premiere);
  const date = describeStart(title);
  return (
    <Column gap="xs" style={[styles.row, { borderColor: colors.line }]}>
      <TitleRow title={title} detail={title.format ? `${date} · ${FORMAT_NAMES[title.format]}` : date}>
        <Text variant="caption" color={hypeCount ? 'accent' : 'quiet'}>
          {`${hypeCount.toLocaleString('en')} hyped`}
        </Text>
      </TitleRow>
      <Inline wrap>
        <Button
          compact
          role="switch"
          aria-checked={hyped}
          aria-label={`Hype ${title.name}`}
          label="Hype"
          icon={hyped ? 'favorite' : 'favorite-border'}
          variant={hyped ? 'tinted' : 'neutral'}
          onPress={toggle}
        />
        <ReminderButton title={title} />
      </Inline>
      <ReminderNote titleId={title.id} />
    </Column>
  );
}

export function UpcomingList({ premieres }: { premieres: Premiere[] }) {
  if (!premieres.length) {
    return (
      <Column grow style={styles.empty}>
        <EmptyState
          icon="upcoming"
          title="No premieres announced"
          message="This server's catalogue has no title that is still to premiere."
        />
        <CatalogPrompt />
      </Column>
    );
  }
  return (
    <List
      data={premieres}
      keyExtractor={({ title }) => title.id}
      renderItem={({ item }) => <PremiereRow premiere={item} />}
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingBottom: space.md },
  row: { borderBottomWidth: StyleSheet.hairlineWidth, paddingTop: space.xs, paddingBottom: 12 },
});
