export const PLANET_IDS = [
  'mercury',
  'venus',
  'earth',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
] as const;

export type PlanetId = (typeof PLANET_IDS)[number];

export function planetName(planet: PlanetId): string {
  return planet.charAt(0).toUpperCase() + planet.slice(1);
}

/** The giants have no surface, so their longitudes follow the magnetic field (System III). */
export function isGiant(planet: PlanetId): boolean {
  return PLANET_IDS.indexOf(planet) >= PLANET_IDS.indexOf('jupiter');
}

export function byPlanet<Value>(valueOf: (planet: PlanetId) => Value): Record<PlanetId, Value> {
  const entries = PLANET_IDS.map((planet) => [planet, valueOf(planet)]);
  return Object.fromEntries(entries) as Record<PlanetId, Value>;
}
