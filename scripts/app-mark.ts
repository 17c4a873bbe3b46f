/** The app's mark in a 100 by 100 box: a watch path that winds up to a play button. */
const markShapes = `
  <defs>
    <mask id="play">
      <rect width="100" height="100" fill="#fff"/>
      <path d="M56 30 69 38 56 46Z" fill="#000" stroke="#000" stroke-width="3" stroke-linejoin="round"/>
    </mask>
  </defs>
  <path d="M76 77H36a14 14 0 0 1-14-14v-9a16 16 0 0 1 16-16" fill="none" stroke="#fff" stroke-opacity="0.55" stroke-width="5" stroke-linecap="round"/>
  <circle cx="74" cy="77" r="6" fill="#fff"/>
  <circle cx="48" cy="77" r="6" fill="#fff"/>
  <circle cx="22" cy="59" r="6" fill="#fff"/>
  <circle cx="60" cy="38" r="22" fill="#fff" mask="url(#play)"/>`;

/** The mark on its ground. `radius` and `inset` are in hundredths of the side; `radius: null` leaves the ground out. */
export function markSvg({ radius, inset }: { radius: number | null; inset: number }): string {
  const ground = `
    <linearGradient id="sky" x1="1" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="#1AA6D1"/><stop offset="1" stop-color="#0B4B78"/>
    </linearGradient>
    <rect width="100" height="100" rx="${radius}" fill="url(#sky)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${radius === null ? '' : ground}
    <g transform="translate(${inset} ${inset}) scale(${1 - inset / 50})">${markShapes}</g></svg>`;
}
