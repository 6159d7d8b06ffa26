import { addCalendarDays, getLocalDay, getLocalDayNumber } from '../../src/app/lib/calendar';
import { calculateAxisTicks } from '../../src/app/lib/stats';

const HOUR_MS = 3_600_000;

it.each([
  ['the start of daylight saving', new Date(2027, 2, 14, 12), 23],
  ['the end of daylight saving', new Date(2027, 10, 7, 12), 25],
])('gives the day of %s its real length', (_, noon, hourCount) => {
  const day = getLocalDay(noon.getTime());

  expect((day.end - day.start) / HOUR_MS).toBe(hourCount);
});

it('keeps the time of day when adding days across daylight saving', () => {
  const deadline = addCalendarDays(new Date(2027, 2, 13, 9, 30).getTime(), 2);

  expect(deadline).toBe(new Date(2027, 2, 15, 9, 30).getTime());
});

it('numbers the dates on both sides of midnight consecutively', () => {
  const midnight = new Date(2027, 2, 15).getTime();

  expect(getLocalDayNumber(midnight) - getLocalDayNumber(midnight - 1)).toBe(1);
});

it.each([
  [0, [0, 5, 10]],
  [23, [0, 15, 30]],
  [61, [0, 45, 90]],
  [240, [0, 120, 240]],
])('chooses round axis ticks that reach %i minutes', (maxMinutes, ticks) => {
  expect(calculateAxisTicks(maxMinutes)).toEqual(ticks);
});
