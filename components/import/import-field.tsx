import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ImportForm } from '@/hooks/use-import-form';
import { useOnline } from '@/hooks/use-online';
import { SERVICE_NAMES } from '@/model/import/import.model';

import { ExportFileButton } from './export-file-button';
import { ImportStatus } from './import-status';

interface UsernameFieldProps {
  form: ImportForm;
  hint: string;
  onSubmit?: () => void;
}

export function UsernameField({ form, hint, onSubmit }: UsernameFieldProps) {
  const options = (form.services ?? []).map((value) => ({ value, label: SERVICE_NAMES[value] }));
  return (
    <Column>
      {options.length > 1 && (
        <SegmentedControl
          role="radio"
          label="List service"
          options={options}
          value={form.service}
          onChange={form.setService}
        />
      )}
      <TextField
        label={`${SERVICE_NAMES[form.service]} username`}
        hint={hint}
        error={form.error}
        value={form.username}
        onChangeText={form.setUsername}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={onSubmit ? 'go' : 'done'}
      />
    </Column>
  );
}

/** Onboarding's optional import: an export file, or a username where the server has a service set up. */
export function ImportField({ form }: { form: ImportForm }) {
  const online = useOnline();
  if (!form.services) {
    return (
      <Text variant="small" color="quiet">
        {online ? '' : "You're offline. "}You can import a list from the Library at any time.
      </Text>
    );
  }
  const hasServices = form.services.length > 0;
  return (
    <Column gap="md">
      <ImportStatus linked={false} />
      {hasServices && (
        <UsernameField
          form={form}
          hint="Optional. Brings in your public list with its scores and progress."
        />
      )}
      <ExportFileButton
        hint={
          hasServices
            ? 'Or bring a MyAnimeList export (.xml or .xml.gz). Private lists work too.'
            : 'Optional. This server is not set up for usernames, but it takes a MyAnimeList export (.xml or .xml.gz).'
        }
      />
    </Column>
  );
}
