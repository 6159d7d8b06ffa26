import { createFormatter } from '../../src/app/lib/createFormatter';
import { formatRunName } from '../../src/app/lib/ledgerLine';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { createI18n } from '../../src/locales/i18n';

const { t } = createI18n('en');
const AFTERNOON = new Date(2027, 0, 11, 14, 5).getTime();

function listPlaceholders(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key}: ${value.match(/\{+\w+\}+/g)?.sort()}`
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in both locales', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

it.each([
  ['Squats', 20, '20 squats'],
  ['Élévations', 5, '5 élévations'],
  ['TRX rows', 8, '8 TRX rows'],
  ['Squats', 1, '1 × squats'],
  ['Read 5 pages', 3, '3 × read 5 pages'],
  ['10 slow squats', 10, '10 slow squats'],
  ['Box breathing', null, 'Box breathing'],
])('names a run of %s with %s reps "%s"', (name, targetReps, expected) => {
  expect(formatRunName({ name, targetReps })).toBe(expected);
});

it.each([
  [true, /^14:05$/],
  [false, /^2:05\sPM$/],
])('follows the device when uses24HourClock is %s', (uses24HourClock, expected) => {
  const { formatTime } = createFormatter(t, { localeTag: 'en-US', uses24HourClock });

  expect(formatTime(AFTERNOON)).toMatch(expected);
});

it.each([
  [new Date(2027, 0, 11, 0, 0), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 5), 'Tuesday'],
  [new Date(2027, 0, 4), 'Mon, Jan 4'],
  [new Date(2026, 11, 20), 'Dec 20, 2026'],
])('labels %s as %s', (date, expected) => {
  const { formatRelativeDay } = createFormatter(t, { localeTag: 'en-US', uses24HourClock: true });

  expect(formatRelativeDay(date.getTime(), AFTERNOON)).toBe(expected);
});
