import { setStringAsync } from 'expo-clipboard';

import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { TitleRow } from '@/components/ui/title-row';
import { useCardChange } from '@/hooks/use-taste-card';
import { formatCardCode } from '@/model/taste-card/card-code.util';
import { LOVED_RATING, type TasteCard } from '@/model/taste-card/taste-card.model';
import { Text } from '@/components/ui/text';
import { showToast } from '@/utils/toast.util';

/** The code's actions, and the loved titles that it also gives away. */
export function CardDetails({ card: { code, loved } }: { card: TasteCard }) {
  const revoke = useCardChange('revoke');

  async function copyCode() {
    const copied = await setStringAsync(formatCardCode(code));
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
        Anyone with this code sees the card{loved.length ? ' and the loved titles below' : ''}, and nothing
        else of your library.
      </Text>
      <Group rows>
        <Row icon="content-copy" label="Copy code" trailing={false} onPress={copyCode} />
        <Row icon="block" label="Revoke code" danger onPress={askToRevoke} />
      </Group>
      <Group title="Loved titles on your card">
        {!loved.length && (
          <Text color="quiet">Titles that you rate {LOVED_RATING} or more are suggested to friends.</Text>
        )}
        {loved.map((title) => (
          <TitleRow key={title.id} title={title} />
        ))}
      </Group>
    </>
  );
}
