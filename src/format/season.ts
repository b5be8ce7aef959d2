const SEASONS = ['spring', 'summer', 'autumn', 'winter'];

export function seasonName(solarLongitudeDeg: number, hemisphere: 'north' | 'south'): string {
  return SEASONS[(Math.floor(solarLongitudeDeg / 90) + (hemisphere === 'south' ? 2 : 0)) % 4]!;
}

/** Never rounded up into the next season, so that the figure and the name agree. */
export function formatSolarLongitude(solarLongitudeDeg: number): string {
  const seasonEndDeg = (Math.floor(solarLongitudeDeg / 90) + 1) * 90;
  return `${Math.min(solarLongitudeDeg, seasonEndDeg - 0.1).toFixed(1)}°`;
}
