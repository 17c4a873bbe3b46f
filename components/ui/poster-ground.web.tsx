import { ON_POSTER } from '@/constants/theme';

import { posterArtOf, type PosterArt } from './poster-art.util';

/** The art is 100 wide and 142 high. */
function gradientsOf({ top, bottom, discs }: PosterArt): string {
  const drawn = discs.map(({ cx, cy, r, opacity }) => {
    const color = `color-mix(in srgb, ${ON_POSTER} ${opacity * 100}%, transparent)`;
    return `radial-gradient(${r}% ${r / 1.42}% at ${cx}% ${cy / 1.42}%, ${color} calc(100% - 1px), transparent)`;
  });
  return [...drawn, `linear-gradient(160deg, ${top}, ${bottom})`].join();
}

/** One element with gradients, since a drawing in each row makes a list stutter. */
export function PosterGround({ titleId }: { titleId: string }) {
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: gradientsOf(posterArtOf(titleId)),
      }}
    />
  );
}
