import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function RegionsField({ isWrong, ...rest }: Omit<TextFieldProps, 'label'> & { isWrong: boolean }) {
  return (
    <TextField
      label="Regions"
      autoCapitalize="characters"
      autoCorrect={false}
      error={isWrong ? 'Use two-letter country codes, such as US, GB, JP.' : null}
      {...rest}
    />
  );
}
