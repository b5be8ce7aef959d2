import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import type { Drawing } from '@/drawing/shapes';
import { svgMarkup } from '@/drawing/svg';

export function rasterizeDrawing(drawing: Drawing, widthPx: number): RenderedImage {
  return new Resvg(svgMarkup(drawing), {
    fitTo: { mode: 'width', value: widthPx },
    font: { loadSystemFonts: false },
  }).render();
}
