import { FullWindowOverlay } from 'react-native-screens';

import { ToastHost } from '@/components/ui/toast-host';
import { useToast } from '@/utils/toast.util';

/** A modal route covers the root view, so the toast goes above the window's content. */
export function RootToast() {
  const isShown = useToast(({ toast }) => !!toast);
  if (!isShown) return null;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <ToastHost />
    </FullWindowOverlay>
  );
}
