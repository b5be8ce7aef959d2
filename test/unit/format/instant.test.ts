import fc from 'fast-check';
import { formatInstant, formatUtc, parseInstant } from '@/format/instant';

const read = (text) => {
  const parsed = parseInstant(text);
  return parsed.ok ? new Date(parsed.value).toISOString().replace('.000', '') : parsed.message;
};

test.each([
  '2012-08-06T05:17:57Z',
  '2012-08-06 05:17:57',
  '2012/08/06 05:17:57 UTC',
  '6 Aug 2012 05:17:57',
  'August 6, 2012, 05:17:57',
  '2012-08-05T22:17:57-07:00',
  '2012-219T05:17:57',
  '2012-08-06t05:17:57.000000z',
  '20120806T051757Z',
  '2012.8.6 5:17:57',
  '2012-08-06,05:17:57',
  '2012-08-06 10:47:57+0530',
  '2012-08-06 07:17:57 UTC+2',
  '2012-08-06 07:17:57 +02',
  '2012-08-06 05:17:57 (UTC)',
  '2012-Aug-06 05:17:57 UT',
  '06-AUG-2012 05:17:57',
  '06Aug2012 05:17:57',
  'Monday the 6th of August 2012 at 5.17.57am',
  'Mon, 06 Aug 2012 05:17:57 GMT',
  'Mon Aug  6 05:17:57 UTC 2012',
  'Sun Aug 05 2012 22:17:57 GMT-0700 (Pacific Daylight Time)',
  '10:17:57 p.m. PDT on Aug. 5, 2012',
  '05:17:57 UTC, 6 August 2012',
  'Aug 6, 2012 at 5:17:57\u202FAM',
  ' \u200E2012–08–05\u00A022:17:57 −07:00\n',
  '２０１２年８月６日　０５：１７：５７',
  '"2012-08-06T05:17:57Z"',
])('%j is Curiosity’s touchdown', (text) => {
  expect(read(text)).toBe('2012-08-06T05:17:57Z');
});

test.each([
  ['2012-08-06', '2012-08-06T00:00:00Z'],
  ['2012-08-06 UTC', '2012-08-06T00:00:00Z'],
  ['2012-08-06 05:17', '2012-08-06T05:17:00Z'],
  ['2012-08-06 5h17', '2012-08-06T05:17:00Z'],
  ['2012-08-06 05:17:57,5', '2012-08-06T05:17:57.500Z'],
  ['2012-08-06 05:17:57.8189', '2012-08-06T05:17:57.818Z'],
  ['Sept. 3, 1976 10 pm', '1976-09-03T22:00:00Z'],
  ['3 September 1976 12:05 AM', '1976-09-03T00:05:00Z'],
  ['1 Jan 2000 noon', '2000-01-01T12:00:00Z'],
  ['25/12/2003', '2003-12-25T00:00:00Z'],
  ['25.12.2003 02.54', '2003-12-25T02:54:00Z'],
  ['12/25/2003 2:54 PM', '2003-12-25T14:54:00Z'],
  ['06/06/2012', '2012-06-06T00:00:00Z'],
  ['2012-366', '2012-12-31T00:00:00Z'],
  ['2000-02-29', '2000-02-29T00:00:00Z'],
  ['1600-01-01', '1600-01-01T00:00:00Z'],
  ['2400-12-31 23:59:59', '2400-12-31T23:59:59Z'],
])('%j is %s', (text, utc) => {
  expect(read(text)).toBe(utc);
});

test.each([
  ['06/08/2012', 'could be 6 Aug 2012 or 8 Jun 2012'],
  ['6.8.2012 05:17', 'could be 6 Aug 2012 or 8 Jun 2012'],
  ['2012-02-30', 'no such day'],
  ['1900-02-29', 'no such day'],
  ['2013-366', 'no such day'],
  ['2012-13-01', 'no such day'],
  ['2012-0-6', 'no such day'],
  ['2012-08-00', 'no such day'],
  ['2012-000', 'no such day'],
  ['2012-08-06 0:30 am', 'from 1 to 12'],
  ['2012-08-06 05:17:60', 'no such time'],
  ['31/04/2012', 'no such day'],
  ['2012-08-06 24:00', 'no such time'],
  ['2012-08-06 05:61', 'no such time'],
  ['2012-08-06 17:00 am', 'from 1 to 12'],
  ['2012-08-06 05:17 +25:00', 'no such time zone'],
  ['2012-08-06 05:17 CST', '“CST”'],
  ['6 Agosto 2012', '“AGOSTO”'],
  ['2012-08-06 05:17+02:00 PDT', 'two time zones'],
  ['Tuesday 6 Aug 2012', 'is a Monday'],
  ['6 Aug 12', 'four digits'],
  ['12-08-06', 'four digits'],
  ['2012-08', 'year, month and day'],
  ['6 August', 'year, month and day'],
  ['05:17', 'year, month and day'],
  ['1344230277', 'year, month and day'],
  ['2012-08-06+02:00', 'not a date'],
  ['soon', 'not a date'],
  ['1599-12-31 23:59:59', 'from 1600 to 2400'],
  ['2401-01-01', 'from 1600 to 2400'],
  ['  ', 'Enter a date'],
])('%j is refused: %s', (text, cause) => {
  expect(read(text)).toContain(cause);
});

const anyTypedUtcMs = fc.integer({ min: Date.UTC(1600, 0, 2), max: Date.UTC(2400, 11, 30) });

test('what is formatted reads back', () => {
  expect(formatInstant(Date.UTC(2012, 7, 6, 5, 17, 57))).toBe('2012-08-06 05:17:57');
  expect(formatUtc(Date.UTC(2012, 7, 6, 17, 7), false)).toBe('6 Aug 2012, 5:07 PM UTC');
  fc.assert(
    fc.property(anyTypedUtcMs, fc.boolean(), (utcMs, clock24) => {
      expect(parseInstant(formatInstant(utcMs)).value).toBe(utcMs);
      expect(parseInstant(formatUtc(utcMs, clock24, 'seconds')).value).toBe(
        Math.floor(utcMs / 1000) * 1000,
      );
    }),
  );
});

test('ISO text with any offset agrees with the JavaScript engine', () => {
  const anyOffset = fc.stringMatching(/^(Z|[+-](0\d|1[0-3]):(00|30|45))$/);
  fc.assert(
    fc.property(anyTypedUtcMs, anyOffset, (utcMs, offset) => {
      const text = new Date(utcMs).toISOString().replace('Z', offset);
      expect(parseInstant(text).value).toBe(Date.parse(text));
    }),
  );
});

test('any jumble gives an instant or a message', () => {
  const pieces = ['2012', '08', '6', '219', 'aug', 'mon', 'pm', 'utc', 't', ' ', ...'-/:.,+('];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces) }), (text) => {
      expect(read(text)).toMatch(/^\d{4}-.*Z$|\.$/);
    }),
    { numRuns: 1000 },
  );
});
