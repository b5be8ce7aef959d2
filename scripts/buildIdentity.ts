// Renders the app's icons from its own drawings.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { drawGlobe } from '@/drawing/globe';
import { svgMarkup } from '@/drawing/svg';
import { DEFAULT_APPEARANCE } from '@/models/appearance';

const mars = drawGlobe({ planet: 'mars', appearance: DEFAULT_APPEARANCE, detail: 'small' });
const image = new Resvg(svgMarkup(mars), { fitTo: { mode: 'width', value: 96 } }).render();
writeFileSync('assets/identity/favicon.png', image.asPng());
