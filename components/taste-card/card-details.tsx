import { setStringAsync } from 'expo-clipboard';

import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useCardChange } from '@/hooks/use-taste-card';
import { formatCardCode } from '@/model/taste-card/card-code.util';
import type { TasteCard } from '@/model/taste-card/taste-card.model';
import { Text } from '@/components/ui/text';
import { showToast } from '@/utils/toast.util';

import { CardExtras } from './card-extras';

/** The code's actions, and what it also gives away. */
export function CardDetails({ card }: { card: TasteCard }) {
  const revoke = useCardChange('revoke');

  async function copyCode() {
    const copied = await setStringAsync(formatCardCode(card.code));
    showToast(copied ? 'Code copied' : "Couldn't copy. Select the code on the card instead.");
  }

  async function askToRevoke() {
    const agreed = await confirm({
      title: 'Revoke this code?',
      message: 'Cards that you have shared stop working, and you get a new code.',
      action: 'Revoke',
    });
    if (agreed) revoke.mutate();
  }

  return (
    <>
      <Text variant="small" color="quiet">
        Anyone with this code sees the card and what is listed below, and nothing else of your library.
      </Text>
      <Group rows>
        <Row icon="content-copy" label="Copy code" trailing={false} onPress={copyCode} />
        <Row icon="block" label="Revoke code" danger onPress={askToRevoke} />
      </Group>
      <CardExtras card={card} />
    </>
  );
}
