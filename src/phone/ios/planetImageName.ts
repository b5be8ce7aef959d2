import type { PlanetId } from '@/astronomy';
import type { Appearance } from '@/models/appearance';

export type PlanetImageSize = 'small' | 'large';

/** "mars-large.png", "venus-radar-small.png". */
export function getPlanetImageName(
  planet: PlanetId,
  appearance: Appearance,
  size: PlanetImageSize,
): string {
  const faces: Partial<Record<PlanetId, string>> = {
    venus: appearance.venusFace,
    earth: appearance.earthFace,
    saturn: appearance.saturnStyle,
  };
  return `${[planet, faces[planet], size].filter(Boolean).join('-')}.png`;
}
