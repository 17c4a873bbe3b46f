/** An answer with picks: its opening line, and each pick's reasons. */
export function readPicks(text: string): { lead: string; reasons: string[][] } {
  const [lead = '', ...picks] = text.split('\n\n');
  return { lead, reasons: picks.map((pick) => pick.split('\n• ').slice(1)) };
}
