export const DAY_MS = 86_400_000;

export function addDays(date: Date, days: number): Date {
  return new Date(date.getTime() + Math.round(days * DAY_MS));
}

export function getUtcMidnight(date: Date): Date {
  return new Date(date.getTime() - (date.getTime() % DAY_MS));
}
