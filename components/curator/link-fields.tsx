import { ChoiceChip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { parseRegions } from '@/model/watch/services.util';
import { linkEditSchema, type Service } from '@/model/watch/watch.model';

import { RegionsField } from './regions-field';

export type TypedLink = Record<'service' | 'url' | 'regions', string>;

export const readLink = (link: TypedLink) =>
  linkEditSchema.safeParse({ ...link, regions: parseRegions(link.regions) });

interface LinkFieldsProps {
  number: number;
  link: TypedLink;
  services: Service[];
  showErrors: boolean;
  onChange: (link: TypedLink) => void;
  onMakeFirst: () => void;
  onRemove: () => void;
}

export function LinkFields({
  number,
  link,
  services,
  showErrors,
  onChange,
  onMakeFirst,
  onRemove,
}: LinkFieldsProps) {
  const issues = (showErrors && readLink(link).error?.issues) || [];
  const errorOf = (field: keyof TypedLink) => issues.find(({ path }) => path[0] === field)?.message;
  return (
    <Group>
      <Inline>
        <Column grow>
          <Text role="heading" variant="strong">
            Link {number}
          </Text>
        </Column>
        {number > 1 && (
          <IconButton
            icon="vertical-align-top"
            label={`Make link ${number} the first`}
            variant="plain"
            onPress={onMakeFirst}
          />
        )}
        <IconButton icon="delete" label={`Remove link ${number}`} variant="plain" onPress={onRemove} />
      </Inline>
      <Inline wrap role="radiogroup" aria-label="Service">
        {services.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            role="radio"
            label={name}
            selected={id === link.service}
            onPress={() => onChange({ ...link, service: id })}
          />
        ))}
      </Inline>
      <TextField
        label="Address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={link.url}
        error={errorOf('url') && `The address ${errorOf('url')}`}
        onChangeText={(url) => onChange({ ...link, url })}
      />
      <RegionsField
        placeholder="Wherever the service works"
        value={link.regions}
        isWrong={!!errorOf('regions')}
        onChangeText={(regions) => onChange({ ...link, regions })}
      />
    </Group>
  );
}
