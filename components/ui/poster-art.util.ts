import { posterGrounds } from '@/constants/theme';
import { seedOf } from '@/model/titles/title-label.util';

export interface PosterArt {
  top: string;
  bottom: string;
  discs: { cx: number; cy: number; r: number; opacity: number }[];
}

export const groundOf = (titleId: string): readonly [string, string] =>
  posterGrounds[seedOf(titleId) % posterGrounds.length] ?? posterGrounds[0];

/** A drawn poster's colours, and its sun and two hills on a sheet of 100 by 142. */
export function posterArtOf(titleId: string): PosterArt {
  const [top, bottom] = groundOf(titleId);
  const sunX = 18 + (seedOf(titleId) % 5) * 16;
  const discs = [
    { cx: sunX, cy: 30, r: 15, opacity: 0.2 },
    { cx: 100 - sunX, cy: 186, r: 84, opacity: 0.08 },
    { cx: sunX, cy: 200, r: 82, opacity: 0.08 },
  ];
  return { top, bottom, discs };
}
