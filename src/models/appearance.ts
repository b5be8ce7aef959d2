export const VENUS_FACES = ['clouds', 'radar'] as const;
/** Continents, Clouds and Night lights. */
export const EARTH_FACES = ['faceA', 'faceB', 'faceC'] as const;
export const SATURN_STYLES = ['planet', 'rings'] as const;

export interface Appearance {
  venusFace: (typeof VENUS_FACES)[number];
  earthFace: (typeof EARTH_FACES)[number];
  saturnStyle: (typeof SATURN_STYLES)[number];
}

export const DEFAULT_APPEARANCE: Appearance = {
  venusFace: 'clouds',
  earthFace: 'faceA',
  saturnStyle: 'planet',
};

export function appearanceOf({ venusFace, earthFace, saturnStyle }: Appearance): Appearance {
  return { venusFace, earthFace, saturnStyle };
}
