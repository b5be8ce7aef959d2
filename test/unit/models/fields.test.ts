import { wordsField } from '@/models/fields';

const name = wordsField('name', 40);

test.each(['🚀'.repeat(40), "'); DROP TABLE missions;--", '<b>&', '👩‍🚀 Ⅳ  祝融'])(
  '%s is kept as typed',
  (typed) => {
    expect(name.parse(` ${typed} `)).toBe(typed);
  },
);

test.each(['   ', '\u200B\u00A0', '\0'])('%j comes to nothing', (typed) => {
  expect(name.parse(typed)).toBe('');
});

test('one code point too many is refused, with the limit', () => {
  expect(name.safeParse('🚀'.repeat(41)).error.issues[0].message).toBe(
    'A name can have up to 40 characters. This one has 41.',
  );
});
