// What each of the Clock's readings means, in two or three plain sentences.
import { isGiant, planetName, type PlanetId } from '@/astronomy';
import { formatDayLength, formatStretchedSecond } from './clock';
import type { ReadingId } from './readings';
import { seasonName } from './season';

export interface Explanation {
  title: string;
  text: string;
}

function explanation(title: string, ...sentences: (string | false)[]): Explanation {
  return { title, text: sentences.filter(Boolean).join(' ') };
}

export function explainMeanTime(planet: PlanetId): Explanation {
  return explanation(
    'Mean solar time',
    `This is the steady clock of ${planetName(planet)}: it runs evenly through an average day, with the Sun highest near the middle.`,
    'Stretched hours divide that day into 24, while Earth seconds let it run as long as it takes; tap the time to switch.',
    isGiant(planet) &&
      'With no ground to follow, the clock turns with the magnetic field, known as System III.',
  );
}

function explainDayCount(planet: PlanetId): Explanation {
  const fraction =
    'The decimals are the share of the day gone at the prime meridian, whatever longitude you choose.';
  if (planet === 'mars') {
    return explanation(
      'Mars Sol Date',
      'This counts Martian days, or sols, from 29 December 1873.',
      fraction,
      'Mars Years count from the northern spring of 11 April 1955.',
    );
  }
  if (planet === 'earth') {
    return explanation(
      'Modified Julian Day',
      'Astronomers count days in one unbroken run from 17 November 1858.',
      fraction,
    );
  }
  return explanation(
    'Sol count',
    `${planetName(planet)} has no official calendar, so this counts its solar days from the one under way on 1 January 2000.`,
    fraction,
  );
}

export function explainReading(
  id: ReadingId,
  planet: PlanetId,
  solarLongitudeDeg: number,
): Explanation {
  const name = planetName(planet);
  switch (id) {
    case 'true-time':
      return explanation(
        'True solar time',
        'This is what a sundial would show: noon falls exactly as the Sun crosses your meridian.',
        'The gold marker on the dial shows it.',
        planet === 'mercury' &&
          'When Mercury is nearest the Sun, it really runs backwards for eight days.',
      );
    case 'equation-of-time':
      return explanation(
        'Equation of time',
        'This is true time minus mean time, so a plus means that the sundial is ahead of the clock.',
        'An oval orbit and a tilted axis make the Sun run early or late through the year.',
      );
    case 'solar-longitude':
      return explanation(
        'Season',
        `Solar longitude, Ls, tells how far ${name} is through its year: 0° starts northern spring, and each 90° starts the next season.`,
        `It is ${seasonName(solarLongitudeDeg, 'south')} in the south.`,
        ['mercury', 'venus', 'jupiter'].includes(planet) &&
          `${name} is barely tilted, so its seasons are mostly a name.`,
      );
    case 'day-count':
      return explainDayCount(planet);
    case 'day-length':
      return explanation(
        'Day length',
        `From one midnight to the next, an average day on ${name} lasts ${formatDayLength(planet)} in Earth hours and minutes.`,
        `Divide it into 24 stretched hours, and each second lasts ${formatStretchedSecond(planet)} s on Earth.`,
      );
    case 'next-noon':
      return explanation(
        'Next noon',
        `This is when the Sun next crosses the meridian that you chose on ${name}.`,
        'It is given on your own clock and calendar.',
      );
  }
}
