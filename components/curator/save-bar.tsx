import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

interface SaveBarProps {
  /** Why the last save failed, or why there can be none. */
  problem?: string | null;
  /** A way out of the problem. */
  remedy?: ReactNode;
  busy: boolean;
  disabled?: boolean;
  onSave: () => void;
}

export function SaveBar({ problem, remedy, onSave, ...state }: SaveBarProps) {
  return (
    <>
      {!!problem && <Notice tone="danger" message={problem} action={remedy} />}
      <Button label="Save" variant="filled" onPress={onSave} {...state} />
    </>
  );
}
