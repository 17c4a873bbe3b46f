import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open sheets and dialogs, bottom first. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Counts the caller as a layer over the screen while it is mounted, which hides the screen's toast.
 * One drawn in the screen itself stays at the `bottom`, even if a sheet opened before it.
 */
export function useLayer(place: 'top' | 'bottom' = 'top'): { isCovered: boolean } {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: place === 'top' ? [...ids, id] : [id, ...ids] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, place]);
  return { isCovered: useLayers(({ ids }) => ids.slice(0, -1).includes(id)) };
}

export const useIsScreenCovered = (): boolean => useLayers(({ ids }) => ids.length > 0);
