// Instants as people type and read them. Nothing here depends on the device's time zone.
import { parseISO } from 'date-fns/parseISO';
import { modulo } from '@/astronomy/math';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/astronomy/units';
import { FIRST_TYPED_YEAR, LAST_TYPED_YEAR } from '@/constants/limits';
import { formatClock, type ClockPrecision } from './clock';
import { accept, refuse, tidyTyped, type Parsed } from './parsed';

export const FIRST_TYPED_UTC_MS = Date.UTC(FIRST_TYPED_YEAR, 0);
export const LAST_TYPED_UTC_MS = Date.UTC(LAST_TYPED_YEAR + 1, 0) - 1;

const EXAMPLE = '2012-08-06 05:17';

/**
 * Maps the shape of a date's tokens (a digit count, or M for a month name) to their fields:
 * y year, m month, d day of the month, and r a token that is already in ISO 8601 form.
 */
const DATE_FORMATS: readonly (readonly [RegExp, string])[] = [
  [/^4 [12M] [12]$/, 'ymd'],
  [/^[12] [12M] 4$/, 'dmy'],
  [/^[12M] [12] 4$/, 'mdy'],
  [/^4 3$/, 'yr'],
  [/^8$/, 'r'],
];
const SHORT_YEAR = /^[12M] [12M] [12]$/;

/** The zones of the space agencies' announcements. CST, BST and IST each name several. */
const ZONE_HOURS = new Map(
  Object.entries({
    z: 0,
    ut: 0,
    utc: 0,
    gmt: 0,
    cet: 1,
    cest: 2,
    jst: 9,
    est: -5,
    edt: -4,
    mst: -7,
    mdt: -6,
    pst: -8,
    pdt: -7,
  }),
);

const MONTH =
  /^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember)?|oct(ober)?|(nov|dec)(ember)?)$/;
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const WEEKDAY = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?$/;
const FILLER = /^(at|on|of|the|st|nd|rd|th)$/;
const TIME = new RegExp(
  [
    String.raw`(?:^| )(\d\d?)(?=[:h]\d\d| ?[ap]m\b)`,
    String.raw`(?:[:h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?)?(?!\d)`,
    String.raw`(?: ?([ap]m)\b)?`,
    String.raw`(?: ?(?:utc|gmt)? ?([+-])(\d\d?)(?::?(\d\d))?(?!\d)(?: \([a-z ]+\))?)?`,
  ].join(''),
);

function toIsoDigits(token: string): string {
  const monthNumber = MONTH_PREFIXES.indexOf(token.slice(0, 3)) + 1;
  return String(monthNumber || token).padStart(2, '0');
}

/** Returns the date's UTC midnight, or NaN if it does not exist. See `DATE_FORMATS`. */
function parseDateTokens(tokens: readonly string[], fieldOrder: string): number {
  const isoDate = [...'ymdr']
    .flatMap((field) => tokens[fieldOrder.indexOf(field)] ?? [])
    .map(toIsoDigits)
    .join('-');
  return parseISO(`${isoDate}T00:00Z`).getTime();
}

/** For a field: "2012-08-06 05:17:57", with milliseconds if it has any. Reads back exactly. */
export function formatInstant(utcMs: number): string {
  return new Date(utcMs)
    .toISOString()
    .replace('T', ' ')
    .replace(/(\.000)?Z/, '');
}

export function formatUtcDate(utcMs: number): string {
  // ECMAScript fixes the format of toUTCString: "Mon, 06 Aug 2012 05:17:57 GMT".
  const [, day, month, year] = new Date(utcMs).toUTCString().split(' ');
  return `${Number(day)} ${month} ${year}`;
}

export function formatUtcTime(
  utcMs: number,
  clock24: boolean,
  precision: ClockPrecision = 'minutes',
): string {
  const hours = modulo(utcMs, MS_PER_DAY) / MS_PER_HOUR;
  return `${formatClock(hours, { planet: 'earth', hourMode: 'stretched', clock24 }, precision)} UTC`;
}

/** For reading: "6 Aug 2012, 05:17 UTC". */
export function formatUtc(utcMs: number, clock24: boolean, precision?: ClockPrecision): string {
  return `${formatUtcDate(utcMs)}, ${formatUtcTime(utcMs, clock24, precision)}`;
}

/** Brings the rarer spellings to those that `TIME` and `MONTH` know. */
function respell(typed: string): string {
  return tidyTyped(typed)
    .toLowerCase()
    .replace(/[年月日_@]|,(?=\d\d?:)/g, ' ')
    .replace(/(\d ?[ap])\.m\.?/, '$1m')
    .replace(/\bsept\b/, 'sep')
    .replace(/\b(12 )?noon\b/, '12:00')
    .replace(/(\d)t(\d\d)(\d\d)(\d\d)?/, (_, day, h, m, s = '00') => `${day} ${h}:${m}:${s}`)
    .replace(/(\d)t(?=\d)/, '$1 ')
    .replace(/(\d{4}.{0,20} \d\d?)\.(\d\d)(?:\.(\d\d))?/, (_, h, m, s = '00') => `${h}:${m}:${s}`);
}

function readDay(parts: readonly string[], weekday: string | undefined): Parsed<number> {
  const kinds = parts.map((part) => (MONTH.test(part) ? 'M' : part.length)).join(' ');
  const formats = DATE_FORMATS.filter(([shape]) => shape.test(kinds));
  if (SHORT_YEAR.test(kinds)) return refuse('Write the year with all four digits.');
  if (formats.length === 0) {
    return refuse(`Enter a year, month and day, then any time, such as ${EXAMPLE}.`);
  }

  const readingsMs = formats.map(([, fieldOrder]) => parseDateTokens(parts, fieldOrder));
  const [dayMs, otherDayMs] = new Set(readingsMs.filter(Number.isFinite));
  if (dayMs === undefined) return refuse('There is no such day in the calendar.');
  if (otherDayMs !== undefined) {
    return refuse(
      `This could be ${formatUtcDate(dayMs)} or ${formatUtcDate(otherDayMs)}. Name the month, or put the year first.`,
    );
  }
  const realWeekday = WEEKDAY_NAMES[new Date(dayMs).getUTCDay()]!;
  return realWeekday.toLowerCase().startsWith(weekday ?? '')
    ? accept(dayMs)
    : refuse(`${formatUtcDate(dayMs)} is a ${realWeekday}. Check the date and the weekday.`);
}

/** Milliseconds from the typed day's midnight in UTC. */
function readTime(time: readonly (string | undefined)[], zones: string[]): Parsed<number> {
  const [, hours = '0', minutes = '0', seconds = '0', fraction = '', period = '', ...offset] = time;
  const isHourValid = period ? Number(hours) >= 1 && Number(hours) <= 12 : Number(hours) <= 23;
  if (!isHourValid || Number(minutes) > 59 || Number(seconds) > 59) {
    return refuse(
      `There is no such time. ${period ? 'With AM or PM, hours run from 1 to 12' : 'A day runs from 00:00 to 23:59:59'}.`,
    );
  }
  const hourOfDay = period ? (Number(hours) % 12) + (period === 'pm' ? 12 : 0) : Number(hours);
  const clockMs = Date.UTC(1970, 0, 1, hourOfDay, Number(minutes), Number(seconds));

  const offsetsMs = zones.map((zone) => ZONE_HOURS.get(zone)! * MS_PER_HOUR);
  const [sign, offsetHours, offsetMinutes = '0'] = offset;
  if (sign) {
    if (Number(offsetHours) > 14 || Number(offsetMinutes) > 59) {
      return refuse('There is no such time zone. Offsets run up to 14:00.');
    }
    const sizeMs = Number(offsetHours) * MS_PER_HOUR + Number(offsetMinutes) * MS_PER_MINUTE;
    offsetsMs.push(sign === '-' ? -sizeMs : sizeMs);
  }
  if (new Set(offsetsMs).size > 1) return refuse('This names two time zones. Keep one.');
  return accept(clockMs + Number(fraction.padEnd(3, '0').slice(0, 3)) - (offsetsMs[0] ?? 0));
}

/** Reads a date, with any time and zone, as milliseconds since 1970. No zone means UTC. */
export function parseInstant(typed: string): Parsed<number> {
  const text = respell(typed);
  if (!text) return refuse(`Enter a date, such as ${EXAMPLE}.`);

  // Whatever is not punctuation is a part, so that nothing typed is passed over.
  const parts = text.replace(TIME, ' ').match(/\d+|[a-z]+|[^\da-z ,./()'"-]+/g) ?? [];
  const zones = parts.filter((part) => ZONE_HOURS.has(part));
  const weekday = parts.find((part) => WEEKDAY.test(part));
  const dateParts = parts.filter(
    (part) => part !== weekday && !ZONE_HOURS.has(part) && !FILLER.test(part),
  );
  const stranger = dateParts.find((part) => /\D/.test(part) && !MONTH.test(part));
  if (stranger) {
    return refuse(
      /^[a-z]{2,12}$/.test(stranger) && dateParts.length > 2
        ? `“${stranger.toUpperCase()}” is not an English month or a zone with one meaning. Give a zone as an offset, such as +01:00.`
        : `This is not a date and time. Write one such as ${EXAMPLE}.`,
    );
  }

  const day = readDay(dateParts, weekday);
  if (!day.ok) return day;
  const time = readTime(TIME.exec(text) ?? [], zones);
  if (!time.ok) return time;
  const utcMs = day.value + time.value;
  return utcMs >= FIRST_TYPED_UTC_MS && utcMs <= LAST_TYPED_UTC_MS
    ? accept(utcMs)
    : refuse(`The year must be from ${FIRST_TYPED_YEAR} to ${LAST_TYPED_YEAR}.`);
}
