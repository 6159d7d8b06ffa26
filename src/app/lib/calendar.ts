import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

/** `start` is inclusive and `end` is exclusive. */
export interface TimeInterval {
  start: number;
  end: number;
}

export function addCalendarDays(time: number, dayCount: number): number {
  return addDays(time, dayCount).getTime();
}

export function getLocalDay(time: number): TimeInterval {
  const start = startOfDay(time);
  // Where daylight saving skips midnight, `start` is 01:00, so the sum needs truncating again.
  return { start: start.getTime(), end: startOfDay(addDays(start, 1)).getTime() };
}

/** Consecutive local dates have consecutive numbers, whatever the length of each day. */
export function getLocalDayNumber(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}
