import { localDistance, localMargin } from '@repair/contract/distance';
import { minorDigits } from '@repair/contract/money';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from './i18n';
import { deviceRegion } from './language';

/** An ISO time or calendar date, milliseconds, or a Date. */
type Moment = string | number | Date;

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** The app's language, with the habits of the device's region. */
export const locale = () => i18n.language;

// parseISO reads a calendar date as local midnight; `new Date` would show the day before.
const toDate = (moment: Moment) =>
  typeof moment === 'string' ? parseISO(moment) : new Date(moment);

/** Making a format costs far more than using it, and a list uses one in every row. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatMoment(moment: Moment, options: Intl.DateTimeFormatOptions) {
  // A format keeps the time zone that it was made in, and a phone travels.
  const key = JSON.stringify([locale(), new Date().getTimezoneOffset(), options]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale(), options);
  dateFormats.set(key, format);
  return format.format(toDate(moment));
}

export const formatNumber = (value: number, maximumFractionDigits = 1) =>
  new Intl.NumberFormat(locale(), { maximumFractionDigits }).format(value);

/** "1.9 mi" or "3 km". */
export function formatDistance(km: number) {
  const { unit, length } = localDistance(km, deviceRegion());
  const value = formatNumber(length);
  return i18n.t(unit === 'mile' ? 'units.miles' : 'units.kilometres', { value });
}

/** "33 ft" or "10 m". */
export function formatMargin(metres: number) {
  const { unit, length } = localMargin(metres, deviceRegion());
  return i18n.t(`units.${unit}`, { value: length });
}

const moneyFormat = (currency: string) =>
  new Intl.NumberFormat(locale(), { style: 'currency', currency });

/** 100 for dollars, 1 for yen. */
const minorUnitsPerMajor = (currency: string) => 10 ** minorDigits(currency);

export const formatMoney = (amountMinor: number, currency: string) =>
  moneyFormat(currency).format(amountMinor / minorUnitsPerMajor(currency));

const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_OF_YEAR = { month: 'short', day: 'numeric' } as const;

export const formatTime = (moment: Moment) => formatMoment(moment, TIME);

export const formatDate = (moment: Moment) =>
  formatMoment(moment, { year: 'numeric', ...DAY_OF_YEAR });

/** From YYYY-MM. */
export const formatMonth = (month: string) =>
  formatMoment(month, { year: 'numeric', month: 'long' });

/** The time alone for today, else with its day. */
export const formatWhen = (moment: Moment) =>
  formatMoment(moment, isToday(toDate(moment)) ? TIME : { ...DAY_OF_YEAR, ...TIME });

/** "45 s", "12 min" or "1 h 5 min". */
export function formatDuration(seconds: number) {
  if (seconds < MINUTE) return i18n.t('units.seconds', { count: Math.max(0, Math.floor(seconds)) });
  const total = Math.round(seconds / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return i18n.t('units.minutes', { count: minutes });
  if (minutes === 0) return i18n.t('units.hours', { count: hours });
  return i18n.t('units.hours_minutes', { hours, minutes });
}

/** "Just now", "45 s ago", "5 min ago", "3 h ago" or "2 days ago". */
export function formatAgo(moment: Moment, now: Moment = Date.now()) {
  const seconds = differenceInSeconds(toDate(now), toDate(moment));
  if (seconds < 30) return i18n.t('ago.now');
  if (seconds < MINUTE) return i18n.t('ago.seconds', { count: seconds });
  if (seconds < HOUR) return i18n.t('ago.minutes', { count: Math.floor(seconds / MINUTE) });
  if (seconds < DAY) return i18n.t('ago.hours', { count: Math.floor(seconds / HOUR) });
  return i18n.t('ago.days', { count: Math.floor(seconds / DAY) });
}
