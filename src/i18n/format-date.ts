import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { getCalendars } from 'expo-localization';

import { getLanguage, i18n } from './i18n';

type DateInput = Date | string | number;

const DAYS_PER_WEEK = 7;
const HOURS_PER_DAY = 24;
const MINUTES_PER_HOUR = 60;
const SECONDS_PER_MINUTE = 60;

// Dates use date-fns because Hermes implements only part of Intl.
const dateFormats = {
  en: { locale: enUS, dayAndMonth: 'MMMM d', date: 'MMM d, y' },
  'pt-BR': { locale: ptBR, dayAndMonth: "d 'de' MMMM", date: 'PP' },
};

const uses24HourClock = getCalendars()[0].uses24hourClock === true;

function formatPattern(date: DateInput, pattern: string): string {
  return format(date, pattern, { locale: dateFormats[getLanguage()].locale });
}

function formatWeekday(date: DateInput, pattern: string): string {
  const weekday = formatPattern(date, pattern);

  return weekday.charAt(0).toUpperCase() + weekday.slice(1);
}

function getAgeInDays(date: DateInput): number {
  return differenceInCalendarDays(Date.now(), date);
}

export function formatTime(date: DateInput): string {
  return formatPattern(date, uses24HourClock ? 'HH:mm' : 'p');
}

export function formatDate(date: DateInput): string {
  return formatPattern(date, dateFormats[getLanguage()].date);
}

export function formatDateTime(date: DateInput): string {
  return `${formatDate(date)} · ${formatTime(date)}`;
}

/** "Today", "Yesterday", a weekday within the last week, then the date. */
export function formatDayLabel(date: DateInput): string {
  const ageInDays = getAgeInDays(date);

  if (ageInDays <= 0) {
    return i18n.t('common.today');
  }
  if (ageInDays === 1) {
    return i18n.t('common.yesterday');
  }
  if (ageInDays < DAYS_PER_WEEK) {
    return formatWeekday(date, 'EEEE');
  }

  return isThisYear(date)
    ? formatPattern(date, dateFormats[getLanguage()].dayAndMonth)
    : formatDate(date);
}

/** The time today, "Yesterday", a short weekday, then the numeric date. */
export function formatListTimestamp(date: DateInput): string {
  const ageInDays = getAgeInDays(date);

  if (ageInDays <= 0) {
    return formatTime(date);
  }
  if (ageInDays === 1) {
    return i18n.t('common.yesterday');
  }

  return ageInDays < DAYS_PER_WEEK
    ? formatWeekday(date, 'EEE')
    : formatPattern(date, 'P');
}

/** "12 min ago" or "2 h ago" within 24 hours, then the day label. */
export function formatTimeAgo(date: DateInput): string {
  const minutes = differenceInMinutes(Date.now(), date);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);

  if (minutes < 1) {
    return i18n.t('common.justNow');
  }
  if (hours < 1) {
    return i18n.t('common.minutesAgo', { minutes });
  }

  return hours < HOURS_PER_DAY
    ? i18n.t('common.hoursAgo', { hours })
    : formatDayLabel(date);
}

/** "0:42", "12:08" or "1:02:03". */
export function formatDuration(totalSeconds: number): string {
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const seconds = padTwoDigits(Math.floor(totalSeconds % SECONDS_PER_MINUTE));

  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "42 seconds" or "10 minutes", rounded up. */
export function formatWaitTime(seconds: number): string {
  return formatDistanceStrict(0, seconds * 1000, {
    locale: dateFormats[getLanguage()].locale,
    roundingMethod: 'ceil',
  });
}

/** "3 hours" since `date`, and at least one minute. */
export function formatElapsedTime(date: DateInput): string {
  const minutes = Math.max(1, differenceInMinutes(Date.now(), date));

  return formatWaitTime(minutes * SECONDS_PER_MINUTE);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
