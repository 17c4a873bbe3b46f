import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const clear = (
    <IconButton
      icon="close"
      label="Clear the search"
      variant="plain"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}
