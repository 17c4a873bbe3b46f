import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead, such as "Remove". */
  action: string;
}

/** Asks before something is destroyed. Resolves to whether the viewer agreed. */
export function confirm({ title, message, action }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: action, style: 'destructive', onPress: () => resolve(true) },
    ]);
  });
}

/** A phone draws its own alert; only the web needs a host. */
export function ConfirmHost() {
  return null;
}
