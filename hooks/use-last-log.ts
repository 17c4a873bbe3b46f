import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useQueue } from '@/utils/write-queue.util';

export interface Log {
  titleId: string;
  episode: number;
}

/** The episode last logged while this screen was in front, by whichever control. Leaving forgets it. */
export function useLastLog(): Log | null {
  const [log, setLog] = useState<Log | null>(null);
  useFocusEffect(
    useCallback(() => {
      const stop = useQueue.subscribe(({ writes }, before) => {
        const added = writes.length === before.writes.length + 1 ? writes.at(-1) : undefined;
        if (added?.op === 'list' && added.payload.progress) {
          setLog({ titleId: added.payload.titleId, episode: added.payload.progress });
        }
      });
      return () => {
        stop();
        setLog(null);
      };
    }, []),
  );
  return log;
}
