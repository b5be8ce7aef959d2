import { parseSol, getSolText } from '@/format/mission';
import { landerWithId } from '@/models/landers';
import { landingOf } from '@/models/mission';
import { missionClock } from '@/models/sols';

const FACE = { hourMode: 'stretched', clock24: true };
const real = (id) => landingOf(landerWithId(id));

test.each([
  ['curiosity', '2023-10-01T17:12:27Z', { status: 'Sol 3965', time: '03:13', ending: null }],
  ['perseverance', '2023-10-01T17:13:30Z', { figure: '929' }],
  ['insight', '2023-10-01T17:13:30Z', { figure: '1723', ending: 'Ended on sol 1440' }],
  ['insight', '2019-06-20T05:51:46Z', { figure: '200', ending: null }],
  ['perseverance', '2021-02-18T20:00:00Z', { figure: null, status: 'Lands in 1 sol' }],
  // 203.37 days from its launch, at 1.0275 days to the sol.
  ['perseverance', '2020-07-30T11:50:00Z', { status: 'Lands in 198 sols' }],
])('%s at %s reads %j', (id, utc, text) => {
  expect(getSolText(real(id), Date.parse(utc), FACE)).toMatchObject(text);
});

const spirit = missionClock(real('spirit'));

test.each([
  '1000',
  ' 1,000 ',
  '1 000',
  'Sol 1000',
  'sol01000',
  '#1000',
  'Sol: 1000',
  '1000.0',
  '1000 sols',
  '１０００',
])('%j is sol 1000', (typed) => {
  expect(parseSol(typed, spirit).value).toBe(1000);
});

test.each([
  ['1.000', 'whole number'],
  ['2,5', 'whole number'],
  ['1e3', 'whole number'],
  ['0', 'counts from sol 1'],
  ['−4', 'counts from sol 1'],
  ['9999999999999999999999', 'year 2400'],
])('sol %j is refused: %s', (typed, cause) => {
  expect(parseSol(typed, spirit).message).toContain(cause);
});
