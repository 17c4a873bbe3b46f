/** An HTTP date is cut to the second and takes time to arrive, so a smaller gap proves nothing. */
const TOLERANCE_MS = 5000;

/** What to add to a device's clock to get the server's, judged from a reply's `Date` header. */
export function clockOffset(dateHeader: string, deviceNow: number): number {
  const gap = Date.parse(dateHeader) - deviceNow;
  return Math.abs(gap) > TOLERANCE_MS ? gap : 0;
}
