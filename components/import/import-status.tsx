import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { confirm } from '@/components/ui/confirm';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space, tones, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useCloseJob, useImportOverview } from '@/hooks/use-import';
import { detailOf, headlineOf, isUnderWay, kindOf, skippedMuch } from '@/utils/import/import-label.util';
import type { ImportJob } from '@/model/import/import.model';

function lookOf(job: ImportJob): { tone: Tone; icon: IconName } {
  if (job.state === 'stopped') return { tone: 'neutral', icon: 'info-outline' };
  if (job.state === 'done' && (skippedMuch(job) || job.warning))
    return { tone: 'mixed', icon: 'error-outline' };
  if (job.state === 'done') return { tone: 'canon', icon: 'check-circle' };
  if (job.state === 'failed') return { tone: 'danger', icon: 'error-outline' };
  return job.retryAt ? { tone: 'mixed', icon: 'schedule' } : { tone: 'accent', icon: 'sync' };
}

/** The latest import or restore, until it is dismissed. If `linked`, a tap opens the Import screen. */
export function ImportStatus({ linked = true }: { linked?: boolean }) {
  const colors = useColors();
  const job = useImportOverview().data?.job;
  const closeJob = useCloseJob();
  if (!job) return null;

  const { tone, icon } = lookOf(job);
  const { ink, ground } = tones[tone];
  const underWay = isUnderWay(job);
  const name = kindOf(job);
  const close = async () => {
    const question = {
      title: `Stop the ${name}?`,
      message: 'What it has changed so far stays, and you can undo that for a week.',
      action: 'Stop',
    };
    if (!underWay || (await confirm(question))) closeJob.mutate(job);
  };

  const summary = (
    <>
      <Icon name={icon} color={ink} />
      <Column grow gap="xs">
        <Text variant="label" color={ink} aria-live="polite">
          {headlineOf(job)}
        </Text>
        <Text variant="small">{detailOf(job)}</Text>
      </Column>
    </>
  );
  return (
    <Column gap="xs" style={[styles.card, { backgroundColor: colors[ground] }]}>
      <Inline>
        {linked ? (
          <Touchable role="link" onPress={() => router.push('/import')} style={styles.summary}>
            {summary}
          </Touchable>
        ) : (
          <Inline style={styles.summary}>{summary}</Inline>
        )}
        {!(underWay && name === 'undo') && (
          <IconButton
            icon="close"
            variant="plain"
            label={`${underWay ? 'Stop' : 'Dismiss'} ${name}`}
            onPress={close}
          />
        )}
      </Inline>
      {underWay && job.progress !== null && (
        <Column style={styles.bar}>
          <ProgressBar value={job.progress} label={`Progress of the ${name}`} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.group, paddingVertical: space.sm, paddingLeft: 12, paddingRight: space.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  bar: { paddingRight: space.sm, paddingBottom: space.xs },
});
