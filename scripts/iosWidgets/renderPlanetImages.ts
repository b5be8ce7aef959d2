import { PLANET_IDS } from '@/astronomy';
import { drawGlobe, type GlobeView } from '@/drawing/globe';
import {
  DEFAULT_APPEARANCE,
  EARTH_FACES,
  SATURN_STYLES,
  VENUS_FACES,
  type Appearance,
} from '@/models/appearance';
import { getPlanetImageName } from '@/phone/ios/planetImageName';
import { rasterizeDrawing } from '../rasterizeDrawing';

const IMAGE_WIDTHS_PX = { small: 72, large: 216 };

const APPEARANCES: Appearance[] = [
  ...VENUS_FACES.map((venusFace) => ({ ...DEFAULT_APPEARANCE, venusFace })),
  ...EARTH_FACES.map((earthFace) => ({ ...DEFAULT_APPEARANCE, earthFace })),
  ...SATURN_STYLES.map((saturnStyle) => ({ ...DEFAULT_APPEARANCE, saturnStyle })),
];

function renderPng(view: GlobeView): Buffer {
  const image = rasterizeDrawing(drawGlobe(view), IMAGE_WIDTHS_PX[view.detail]);
  return image.asPng();
}

/** Returns a PNG of every face of every planet, by file name. Widget layouts cannot draw paths. */
export function renderPlanetImages(): Map<string, Buffer> {
  const images = new Map<string, Buffer>();
  for (const planet of PLANET_IDS) {
    for (const appearance of APPEARANCES) {
      for (const detail of ['small', 'large'] as const) {
        const fileName = getPlanetImageName(planet, appearance, detail);
        if (!images.has(fileName)) images.set(fileName, renderPng({ planet, appearance, detail }));
      }
    }
  }
  return images;
}
