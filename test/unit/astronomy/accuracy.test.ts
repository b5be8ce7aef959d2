import { orbitReading, solarReading } from '@/astronomy';
import { readings } from '../../fixtures/readings.json';

const LIGHT_SEC_PER_AU = 499.004783836;
const gap = (a, b, period) => Math.abs(a - b - period * Math.round((a - b) / period));

describe.each`
  planet       | trueTimeSec | lsDeg    | lightTimeSec
  ${'mercury'} | ${1}        | ${0.3}   | ${0.01}
  ${'venus'}   | ${0.5}      | ${0.007} | ${0.01}
  ${'earth'}   | ${0.5}      | ${0.007} | ${0.01}
  ${'mars'}    | ${4}        | ${0.015} | ${0.01}
  ${'jupiter'} | ${0.5}      | ${0.02}  | ${0.08}
  ${'saturn'}  | ${0.5}      | ${0.007} | ${0.16}
  ${'uranus'}  | ${2.2}      | ${0.007} | ${0.16}
  ${'neptune'} | ${0.5}      | ${0.007} | ${0.16}
`('$planet against JPL DE431 and SPICE', ({ planet, trueTimeSec, lsDeg, lightTimeSec }) => {
  const samples = readings
    .filter((row) => row.planet === planet)
    .map((row) => ({
      row,
      solar: solarReading(planet, Date.parse(row.utc), row.longitudeEast),
      orbit: orbitReading(planet, Date.parse(row.utc)),
    }));
  const worst = (errorOf) => Math.max(...samples.map(errorOf));

  test('no sample is skipped', () => {
    expect(samples).toHaveLength(readings.length / 8);
  });

  test('true solar time', () => {
    expect(
      worst(({ row, solar }) => gap(solar.trueHours, row.trueSolarTimeHours, 24) * 3600),
    ).toBeLessThan(trueTimeSec);
  });

  test('solar longitude', () => {
    expect(worst(({ row, solar }) => gap(solar.solarLongitudeDeg, row.lsDeg, 360))).toBeLessThan(
      lsDeg,
    );
  });

  test('light time', () => {
    expect(
      worst(({ row, orbit }) => Math.abs(orbit.lightTimeSec - row.distanceAu * LIGHT_SEC_PER_AU)),
    ).toBeLessThan(lightTimeSec);
  });

  test('Earth–Sun–planet angle', () => {
    expect(
      worst(({ row, orbit }) => Math.abs(orbit.earthSunPlanetDeg - row.earthSunPlanetDeg)),
    ).toBeLessThan(0.004);
  });
});
