import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { getLocalDayNumber } from './calendar';

const HOURS_IN_DAY = 24;
const DAYS_IN_WEEK = 7;

export interface Formatter {
  formatTime(time: number): string;
  formatWeekday(time: number): string;
  formatShortDate(time: number): string;
  formatWeekdayAndDate(time: number): string;
  formatFullDate(time: number): string;
  /** "Today", "Yesterday", a weekday within the last week, and a date before that. */
  formatRelativeDay(time: number, now: number): string;
  formatSeconds(totalSeconds: number): string;
  formatMinutes(totalMinutes: number): string;
  /** Like `formatMinutes`, with days and hours from 24 hours up. */
  formatRemainingMinutes(totalMinutes: number): string;
  formatDelta(minutes: number): string;
}

export interface FormatSettings {
  localeTag: string;
  uses24HourClock: boolean | null;
}

export function createFormatter(
  t: TFunction,
  { localeTag, uses24HourClock }: FormatSettings,
): Formatter {
  // Constructing a DateTimeFormat is slow on Hermes, so each is created once, on first use.
  function createDateFormat(options: Intl.DateTimeFormatOptions): (time: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (time) => (format ??= new Intl.DateTimeFormat(localeTag, options)).format(time);
  }

  const formatClockTime = createDateFormat(getTimeOptions(uses24HourClock));
  const formatLongWeekday = createDateFormat({ weekday: 'long' });
  const formatWeekdayAndDate = createDateFormat({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const formatFullDate = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });

  function formatRelativeDay(time: number, now: number): string {
    const ageInDays = getLocalDayNumber(now) - getLocalDayNumber(time);
    if (ageInDays === 0) return t('common.today');
    if (ageInDays === 1) return t('common.yesterday');
    if (ageInDays > 1 && ageInDays < DAYS_IN_WEEK) return capitalize(formatLongWeekday(time));

    const isSameYear = new Date(time).getFullYear() === new Date(now).getFullYear();
    return isSameYear ? capitalize(formatWeekdayAndDate(time)) : formatFullDate(time);
  }

  function formatSeconds(totalSeconds: number): string {
    const [minutes, seconds] = divide(totalSeconds, secondsInMinute);
    if (minutes === 0) return t('common.seconds', { seconds });
    return seconds === 0
      ? t('common.minutes', { minutes })
      : t('common.minutesAndSeconds', { minutes, seconds });
  }

  function formatMinutes(totalMinutes: number): string {
    const [hours, minutes] = divide(totalMinutes, minutesInHour);
    if (hours === 0) return t('common.minutes', { minutes });
    return minutes === 0
      ? t('common.hours', { hours })
      : t('common.hoursAndMinutes', { hours, minutes });
  }

  function formatRemainingMinutes(totalMinutes: number): string {
    const [days, hours] = divide(Math.floor(totalMinutes / minutesInHour), HOURS_IN_DAY);
    if (days === 0) return formatMinutes(totalMinutes);
    return hours === 0 ? t('common.days', { days }) : t('common.daysAndHours', { days, hours });
  }

  return {
    // A no-break space keeps "2:05 PM" on one line.
    formatTime: (time) => formatClockTime(time).replace(/\s/g, '\u00A0'),
    formatWeekday: createDateFormat({ weekday: 'short' }),
    formatShortDate: createDateFormat({ day: 'numeric', month: 'short' }),
    formatWeekdayAndDate,
    formatFullDate,
    formatRelativeDay,
    formatSeconds,
    formatMinutes,
    formatRemainingMinutes,
    formatDelta: (minutes) =>
      t(minutes < 0 ? 'common.minutesLost' : 'common.minutesGained', {
        minutes: Math.abs(minutes),
      }),
  };
}

export function formatCountdown(totalSeconds: number): string {
  const [minutes, seconds] = divide(totalSeconds, secondsInMinute);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

function getTimeOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return { timeStyle: 'short' };
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

function divide(dividend: number, divisor: number): [quotient: number, remainder: number] {
  return [Math.floor(dividend / divisor), dividend % divisor];
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
