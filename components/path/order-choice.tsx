import { SegmentedControl } from '@/components/ui/segmented-control';
import { useChooseOrder } from '@/hooks/use-path';
import type { WatchPath } from '@/model/paths/path.model';

const ORDERS = [
  { value: 'release', label: 'Release order' },
  { value: 'story', label: 'Story order' },
] as const;

/** Up next and the spoiler shield follow the choice too. */
export function OrderChoice({ path }: { path: WatchPath }) {
  const { mutate, isPending, variables } = useChooseOrder(path.franchiseId);
  return (
    <SegmentedControl
      role="radio"
      label="Order"
      options={ORDERS}
      value={isPending ? variables : path.order}
      onChange={mutate}
    />
  );
}
