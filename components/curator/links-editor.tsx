import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveLinks } from '@/hooks/use-watch';
import { MAX_LINKS, type Service, type TitleLinks } from '@/model/watch/watch.model';

import { LinkFields, readLink, type TypedLink } from './link-fields';
import { SaveBar } from './save-bar';

interface LinksEditorProps {
  titleId: string;
  saved: TitleLinks;
  services: Service[];
}

export function LinksEditor({ titleId, saved, services }: LinksEditorProps) {
  const [start] = useState<TypedLink[]>(
    saved.links.map((link) => ({ ...link, regions: link.regions.join(', ') })),
  );
  const [links, setLinks] = useState(start);
  const [wasRefused, setWasRefused] = useState(false);
  const save = useSaveLinks(titleId);
  const hasChanges = JSON.stringify(links) !== JSON.stringify(start);
  useDiscardGuard(hasChanges);

  const valid = links.flatMap((link) => readLink(link).data ?? []);
  const firstWrong = links.findIndex((link) => !readLink(link).success);
  const isValid = firstWrong === -1;
  const without = (index: number) => links.filter((_, at) => at !== index);

  function submit() {
    setWasRefused(!isValid);
    if (isValid) save.mutate({ links: valid, was: saved.links });
  }

  async function reset() {
    const question = {
      title: "Use the catalogue's links?",
      message: 'The curated links are lost.',
      action: 'Reset',
    };
    if (await confirm(question)) save.mutate(null);
  }

  const problem =
    wasRefused && !isValid ? `Check the marked fields of link ${firstWrong + 1}.` : save.error?.message;
  return (
    <Screen
      title={saved.titleName}
      subtitle={saved.edited ? 'Curated links' : "The catalogue's links"}
      footer={<SaveBar problem={problem} busy={save.isPending} disabled={!hasChanges} onSave={submit} />}
    >
      <Text variant="small" color="quiet">
        {links.length
          ? "Watch opens the first link that works in the viewer's region, preferring services that they have."
          : 'With no link, Watch says that this title is not streaming.'}
      </Text>
      {links.map((link, index) => (
        <LinkFields
          key={index}
          number={index + 1}
          link={link}
          services={services}
          showErrors={wasRefused}
          onChange={(changed) => setLinks(links.map((other) => (other === link ? changed : other)))}
          onMakeFirst={() => setLinks([link, ...without(index)])}
          onRemove={() => setLinks(without(index))}
        />
      ))}
      <Button
        label="Add a link"
        icon="add"
        disabled={links.length >= MAX_LINKS}
        onPress={() => setLinks([...links, { service: services[0]?.id ?? '', url: '', regions: '' }])}
      />
      {saved.edited && <Button label="Reset to the catalogue's links" variant="danger" onPress={reset} />}
    </Screen>
  );
}
