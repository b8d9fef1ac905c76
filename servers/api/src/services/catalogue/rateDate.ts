/** The UTC date, as `YYYY-MM-DD`, whose room rates apply at `time`. */
export function getRateDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}
