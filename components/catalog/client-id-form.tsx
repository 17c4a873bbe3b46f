import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useSaveClientId } from '@/hooks/use-catalog';
import { clientIdSchema } from '@/model/catalog/catalog.model';
import { openLink } from '@/utils/open-link.util';
import { showToast } from '@/utils/toast.util';

import { SetUpStep } from './set-up-step';

const API_PAGE = 'https://myanimelist.net/apiconfig';

const openApiPage = () => openLink(API_PAGE).catch(() => showToast(`Couldn't open ${API_PAGE}`));

/** The three steps to a MyAnimeList client id. */
export function ClientIdForm() {
  const [typed, setTyped] = useState('');
  const [slip, setSlip] = useState<string>();
  const save = useSaveClientId();

  function change(text: string) {
    setTyped(text);
    setSlip(undefined);
    if (save.isError) save.reset();
  }

  function submit() {
    const { data, error } = clientIdSchema.safeParse(typed);
    setSlip(error?.issues[0]?.message);
    if (data && !save.isPending) save.mutate(data);
  }

  return (
    <Group footnote="The id stays on the server. MyAnimeList's terms bar sharing it, and commercial use without their consent.">
      <Column gap="md">
        <Column gap="xs">
          <Text variant="strong">Get the full catalogue</Text>
          <Text variant="small" color="quiet">
            A free MyAnimeList client id brings every title, with posters and air times, in a few minutes. It
            also lets viewers import by username.
          </Text>
        </Column>
        <SetUpStep number={1} text="Sign in to MyAnimeList's API page, and choose Create ID.">
          <Button icon="open-in-new" label="Open the API page" onPress={openApiPage} />
        </SetUpStep>
        <SetUpStep
          number={2}
          text="Pick the app type “other” and non-commercial use. For its addresses, http://localhost will do."
        />
        <SetUpStep number={3} text="Submit, open the new entry, and paste its Client ID here.">
          <TextField
            label="Client ID"
            value={typed}
            error={slip ?? save.error?.message}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onChangeText={change}
            onSubmitEditing={submit}
          />
          <Button variant="filled" label="Check and start" busy={save.isPending} onPress={submit} />
        </SetUpStep>
      </Column>
    </Group>
  );
}
