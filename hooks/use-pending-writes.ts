import type { QueuedWrite } from '@/utils/sync/queue.util';
import { useQueue } from '@/utils/write-queue.util';

/** The account's writes that have not landed yet, oldest first. */
export function usePendingWrites(): QueuedWrite[] {
  return useQueue(({ writes }) => writes);
}
