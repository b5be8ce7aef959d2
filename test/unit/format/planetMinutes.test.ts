import { parsePlanetMinutes } from '@/format/planetMinutes';

test.each([
  '25',
  ' 25 ',
  '025',
  '+25',
  '２５',
  '25\u00A0',
  '25.0',
  '25,00',
  '25 min',
  '25 Minutes',
])('%j parses as 25', (text) => {
  expect(parsePlanetMinutes(text)).toEqual({ ok: true, value: 25 });
});

test.each([1, 999])('the limit %d is accepted', (value) => {
  expect(parsePlanetMinutes(String(value))).toEqual({ ok: true, value });
});

test.each([
  '0',
  '1000',
  '2.5',
  '2,5',
  '1e2',
  '',
  '-5',
  '0x10',
  '1,000',
  '1.000',
  '2 5',
  '1 h',
  '2²',
])('%j is rejected with the rule', (text) => {
  expect(parsePlanetMinutes(text)).toEqual({
    ok: false,
    message: 'Minutes must be a whole number from 1 to 999.',
  });
});
