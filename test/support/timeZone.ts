import assert from 'node:assert/strict';
import { runInThisContext } from 'node:vm';

const DAY_MS = 86_400_000;

// Jest gives each test file a copy of `process.env`, and only the original affects `Date`.
const hostEnvironment = runInThisContext('process.env');

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Uses `Intl` with an explicit zone, so that it shares no code with the app's calendar. */
export function getDayNumber(time: number, timeZone: string) {
  if (!dateFormats.has(timeZone)) {
    dateFormats.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  }
  return Date.parse(dateFormats.get(timeZone)!.format(time)) / DAY_MS;
}

export function getTimeZone(): string {
  return hostEnvironment.TZ ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function setTimeZone(timeZone: string) {
  if (hostEnvironment.TZ !== timeZone) hostEnvironment.TZ = timeZone;
}

export function assertDateUsesTimeZone(time: number, timeZone: string) {
  const date = new Date(time);
  const dayNumber = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
  assert.equal(dayNumber, getDayNumber(time, timeZone), `Date does not use ${timeZone}`);
}
