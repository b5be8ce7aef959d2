import type { PlanetId } from '@/astronomy';

export interface Place {
  name: string;
  about: string;
  longitudeEastDeg: number;
}

function place(name: string, longitudeEastDeg: number, about: string): Place {
  return { name, about, longitudeEastDeg };
}

// Their clouds drift, so the giants have meridians and no places.
const MERIDIANS = [
  place('Prime meridian', 0, 'The zero of System III'),
  place('Eastern quarter', 90, 'A quarter turn east'),
  place('Antimeridian', 180, 'The far side'),
  place('Western quarter', -90, 'A quarter turn west'),
];

/** Longitudes beyond Earth follow the IAU's planetary nomenclature. */
export const PLACES: Record<PlanetId, readonly Place[]> = {
  mercury: [
    place('Prime meridian', 0, 'A hot pole'),
    place('Caloris', 162, 'The largest impact basin'),
    place('Rembrandt', 87.9, 'A southern basin'),
    place('Rachmaninoff', 57.4, 'A double-ringed basin'),
    place('Hokusai', 16.6, 'A crater with long rays'),
    place('Kuiper', -31.3, 'A bright young crater'),
    place('Beethoven', -124.2, 'A lava-flooded basin'),
  ],
  venus: [
    place('Prime meridian', 0, 'Through the crater Ariadne'),
    place('Maxwell Montes', 3.3, 'The highest mountains'),
    place('Ishtar Terra', 27.5, 'The northern highland'),
    place('Aphrodite Terra', 104.8, 'The equatorial highland'),
    place('Beta Regio', -77.2, 'A volcanic rise'),
    place('Maat Mons', -165.4, 'The tallest volcano'),
  ],
  earth: [
    place('Greenwich', 0, 'The prime meridian'),
    place('Cairo', 31.24, 'Egypt'),
    place('Delhi', 77.21, 'India'),
    place('Beijing', 116.41, 'China'),
    place('Tokyo', 139.69, 'Japan'),
    place('Sydney', 151.21, 'Australia'),
    place('São Paulo', -46.63, 'Brazil'),
    place('New York', -74.01, 'United States'),
    place('Los Angeles', -118.24, 'United States'),
  ],
  mars: [
    place('Airy-0', 0, 'Coordinated Mars Time'),
    place('Gale', 137.8, 'Curiosity’s crater'),
    place('Jezero', 77.7, 'Perseverance’s crater'),
    place('Olympus Mons', -133.8, 'The tallest volcano'),
    place('Valles Marineris', -58.6, 'The great canyon'),
    place('Hellas', 70.5, 'The deepest basin'),
    place('Gusev', 175.5, 'Spirit’s crater'),
  ],
  jupiter: MERIDIANS,
  saturn: MERIDIANS,
  uranus: MERIDIANS,
  neptune: MERIDIANS,
};

export function placeAt(planet: PlanetId, longitudeEastDeg: number): Place | undefined {
  return PLACES[planet].find((candidate) => candidate.longitudeEastDeg === longitudeEastDeg);
}
