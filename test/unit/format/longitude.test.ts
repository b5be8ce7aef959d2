import fc from 'fast-check';
import { formatLongitude, parseLongitude, wrapLongitudeDeg } from '@/format/longitude';
import { anyLongitudeDeg } from '../../arbitraries';

test.each([
  '137.42',
  '137,42',
  '137.42° E',
  '137.42e',
  ' +137.42 ',
  'E 137.42',
  '137.42º east',
  '137.42 degrees East',
  '１３７．４２',
  '137.42\u00A0E',
  '137°25′12″E',
  `137° 25' 12" e`,
])('%j is 137.42° east', (text) => {
  expect(parseLongitude(text)).toEqual({ ok: true, value: expect.closeTo(137.42, 9) });
});

test.each(['-125.75', '−125.75', '– 125,75', '125.75 W', '125.75w', 'west 125.75', '125°45’ W'])(
  '%j is 125.75° west',
  (text) => {
    expect(parseLongitude(text)).toEqual({ ok: true, value: -125.75 });
  },
);

test.each([
  ['', /Enter a longitude/],
  ['  ', /Enter a longitude/],
  ['abc', /number of degrees/],
  ['1e2', /number of degrees/],
  ['45 N', /number of degrees/],
  ['1.2.3', /number of degrees/],
  ['-125.75 W', /either a sign or E or W/],
  ["10° 60'", /under 60/],
  ['9999', /between −180 and 180\.$/],
])('%j is refused with its cause', (text, cause) => {
  expect(parseLongitude(text)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('a longitude counted to 360 is refused, and its equivalent offered', () => {
  expect(parseLongitude('234.25')).toEqual({
    ok: false,
    message: expect.stringContaining('125.75° W'),
    suggestion: -125.75,
  });
});

test('what is shown reads back as the same longitude', () => {
  fc.assert(
    fc.property(anyLongitudeDeg, (value) => {
      expect(parseLongitude(formatLongitude(value))).toEqual({ ok: true, value });
    }),
  );
});

test('stepping past 180° comes round to the other side', () => {
  expect([180, 181, -180.25, 0.1 + 0.2].map(wrapLongitudeDeg)).toEqual([180, -179, 179.75, 0.3]);
});
