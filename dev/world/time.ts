import { addMilliseconds, DAY_MS } from '@nightpin/core';

export function addDays(date: Date, days: number): Date {
  return addMilliseconds(date, Math.round(days * DAY_MS));
}

export function getUtcMidnight(date: Date): Date {
  return new Date(date.getTime() - (date.getTime() % DAY_MS));
}
