import fc from 'fast-check';
import { parseLongitude } from '@/format/longitude';
import { parseInteger, tidyTyped } from '@/format/parsed';

test.each(['en-US', 'fr-FR', 'de-CH'])('an integer grouped for %s round-trips', (locale) => {
  fc.assert(
    fc.property(fc.integer(), (value) => {
      expect(parseInteger(tidyTyped(value.toLocaleString(locale)))).toBe(value);
    }),
  );
});

test.each(['ar-EG', 'fa-IR'])('an integer in the digits of %s round-trips', (locale) => {
  fc.assert(
    fc.property(fc.nat(), (value) => {
      const text = value.toLocaleString(locale, { useGrouping: false });
      expect(parseInteger(tidyTyped(text))).toBe(value);
    }),
  );
});

test.each(['', '1.000', '0,500', '2.5', '1e2', '10²'])('"%s" is not an integer', (text) => {
  expect(parseInteger(tidyTyped(text))).toBeNaN();
});

test('a superscript is not read as a digit of a longitude', () => {
  expect(parseLongitude('10²').ok).toBe(false);
});
