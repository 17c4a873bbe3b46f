import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { SourceProgress } from '@/model/catalog/catalog.model';

import { adviceOf, amountLeftOf, headlineOf, pauseOf } from './sync-label.util';

export function SourceProgressView({ progress }: { progress: SourceProgress }) {
  const isCurrent = progress.stage === 'current';
  const advice = adviceOf(progress);
  return (
    <Group>
      <Inline gap="md">
        <Icon name={isCurrent ? 'check-circle' : 'sync'} color={isCurrent ? 'canon' : 'accent'} />
        <Column grow gap="xs">
          <Text variant="strong" aria-live="polite">
            {headlineOf(progress)}
          </Text>
          <Text variant="small" color="quiet">
            {amountLeftOf(progress)}
          </Text>
        </Column>
      </Inline>
      {!isCurrent && <ProgressBar value={progress.done / progress.total} label={headlineOf(progress)} />}
      {progress.pauseSeconds > 0 && <Notice tone="mixed" icon="schedule" message={pauseOf(progress)} />}
      {!!progress.problem && <Notice tone="mixed" icon="error-outline" message={progress.problem} />}
      {!!advice && !progress.problem && (
        <Text variant="small" color="quiet">
          {advice}
        </Text>
      )}
    </Group>
  );
}
