import { millisecondsInWeek } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { usePreference } from '@/hooks/use-preference';
import type { TitleSummary } from '@/model/titles/title.model';
import { listActions } from '@/hooks/list-actions';

const writeIdsSchema = z.array(z.string());
const NONE: string[] = [];
const REMEMBERED = 100;

interface ChangePartProps {
  text: string;
  title: TitleSummary;
  writeId: string;
  madeAt: string;
}

/** A change that the assistant made to the list, with Undo for as long as the server can take it back. */
export function ChangePart({ text, title, writeId, madeAt }: ChangePartProps) {
  const [undone, setUndone] = usePreference('undone-in-chat', writeIdsSchema, NONE);
  const isRecent = Number(useNow()) - Date.parse(madeAt) < millisecondsInWeek;
  const isUndone = undone.includes(writeId);
  const undo = () => {
    listActions.undo(title, writeId);
    setUndone([writeId, ...undone].slice(0, REMEMBERED));
  };
  return (
    <Inline aria-live="polite">
      <Icon name={isUndone ? 'undo' : 'check'} size={20} color="accent" />
      <Text style={styles.words}>{isUndone ? `Undone: ${text}` : text}</Text>
      {isRecent && !isUndone && <Button compact label="Undo" onPress={undo} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
