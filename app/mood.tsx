import { useState } from 'react';

import { MoodGrid } from '@/components/mood/mood-grid';
import { MoodResult } from '@/components/mood/mood-result';
import { StreakChip } from '@/components/mood/streak-chip';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMoodCheck, useMoodDay } from '@/hooks/use-mood';
import type { Mood } from '@/model/mood/mood.model';

export default function MoodScreen() {
  const query = useMoodDay();
  const check = useMoodCheck();
  const [mood, setMood] = useState<Mood | null>(null);
  const footer = query.data?.done === false && (
    <>
      {check.error && <Notice tone="danger" message={check.error.message} />}
      <Button
        variant="filled"
        label="Get my pick"
        disabled={!mood}
        busy={check.isPending}
        onPress={() => mood && check.mutate(mood)}
      />
    </>
  );
  return (
    <Screen
      title="Mood check"
      actions={
        query.data && (
          <Column>
            <StreakChip streak={query.data.streak} />
          </Column>
        )
      }
      footer={footer}
    >
      <QueryView query={query}>
        {({ done, pick }) =>
          done ? (
            <>
              {pick && <MoodResult pick={pick} />}
              <Text variant="small" color="quiet" center>
                {"Today's check is done. Come back tomorrow."}
              </Text>
            </>
          ) : (
            <>
              <Column gap="xs">
                <Text variant="heading">{"What's your mood today?"}</Text>
                <Text color="quiet">You get one pick a day.</Text>
              </Column>
              <MoodGrid value={mood} onChange={setMood} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
