import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirm } from '@/components/ui/confirm';

/** Resolves to whether unsaved changes may be dropped. It asks only if there are some. */
export async function mayDiscard(hasChanges: boolean): Promise<boolean> {
  const question = { title: 'Discard your changes?', message: "They haven't been saved.", action: 'Discard' };
  return !hasChanges || confirm(question);
}

/** Asks before a screen with unsaved changes is left, by a button or a swipe. */
export function useDiscardGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await mayDiscard(true)) navigation.dispatch(data.action);
  });
}
