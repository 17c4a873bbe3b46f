import { ON_POSTER } from '@/constants/theme';

import { posterArtOf, type PosterArt } from './poster-art.util';

function pictureOf({ top, bottom, discs }: PosterArt): string {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 142">' +
    `<linearGradient id="g" x2="0.4" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>` +
    '<rect width="100" height="142" fill="url(#g)"/>' +
    discs
      .map(
        ({ cx, cy, r, opacity }) =>
          `<circle cx="${cx}" cy="${cy}" r="${r}" opacity="${opacity}" fill="${ON_POSTER}"/>`,
      )
      .join('') +
    '</svg>';
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

/** One element with one of a few dozen pictures, which the browser keeps. A drawing in each row made lists stutter. */
export function PosterGround({ titleId }: { titleId: string }) {
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `center / cover ${pictureOf(posterArtOf(titleId))}`,
      }}
    />
  );
}
