import fc from 'fast-check';
import { suggestedPlanetMinutes } from '@/models/preset';
import { earthLengthMs, isLongSession, reduceSession, remainingMs } from '@/models/session';
import { anyPlanet } from '../../arbitraries';
import { createPlan, createSession, START_MS } from '../../fixtures/sessions';

test.each([
  ['mars', 1.0275],
  ['jupiter', 0.414],
  ['earth', 1],
])('a stretched minute on %s lasts %d Earth minutes', (planet, expectedMinutes) => {
  const lengthMs = earthLengthMs(createPlan({ planet, planetMinutes: 1 }));
  expect(lengthMs / 60_000).toBeCloseTo(expectedMinutes, 3);
});

test('in Earth-second mode a minute lasts 60 s on every planet', () => {
  fc.assert(
    fc.property(anyPlanet, (planet) => {
      expect(earthLengthMs(createPlan({ planet, hourMode: 'earthSecond' }))).toBe(1_500_000);
    }),
  );
});

// A Mercury minute lasts 175.94 Earth minutes, so 24 h is 8.18 of them.
test.each([
  [8, false],
  [9, true],
])('isLongSession for %d Mercury minutes is %s', (planetMinutes, expected) => {
  expect(isLongSession(createPlan({ planet: 'mercury', planetMinutes }))).toBe(expected);
});

test.each([
  ['mars', 'stretched', [5, 24, 49]],
  ['jupiter', 'stretched', [12, 60, 121]],
  ['venus', 'stretched', [1]],
  ['venus', 'earthSecond', [5, 25, 50]],
])('the suggestions for %s in %s mode are %j', (planet, hourMode, expected) => {
  expect(suggestedPlanetMinutes(planet, hourMode)).toEqual(expected);
});

test('a resume restores the remaining time of the pause after any clock change', () => {
  const anyPauseMs = fc.integer({ min: -1e10, max: 1e10 });
  fc.assert(
    fc.property(fc.nat(1_499_999), anyPauseMs, (runMs, pauseMs) => {
      const session = createSession({ planet: 'earth' });
      const paused = reduceSession(session, { type: 'pause', id: session.id }, START_MS + runMs);
      const resumeMs = START_MS + runMs + pauseMs;
      const resumed = reduceSession(paused, { type: 'resume', id: session.id }, resumeMs);
      expect(remainingMs(resumed, resumeMs)).toBe(1_500_000 - runMs);
    }),
  );
});

test('pausedAccumMs is the sum of all pauses', () => {
  const commands = [
    ['pause', 1000],
    ['resume', 4000],
    ['pause', 5000],
    ['resume', 5500],
  ];
  const session = commands.reduce(
    (current, [type, offsetMs]) =>
      reduceSession(current, { type, id: 'first' }, START_MS + offsetMs),
    createSession(),
  );
  expect(session.pausedAccumMs).toBe(3500);
});

test.each(['pause', 'cancel'])('a %s command with another session id is ignored', (type) => {
  const session = createSession();
  expect(reduceSession(session, { type, id: 'other' }, START_MS + 1000)).toBe(session);
});

test.each(['pause', 'cancel'])('a %s command after endsAt finishes the session', (type) => {
  const session = reduceSession(createSession(), { type, id: 'first' }, START_MS + 1_800_000);
  expect(session.state).toBe('finished');
});
