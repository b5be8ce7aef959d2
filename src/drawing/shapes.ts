// What a drawing may be made of. Filters and masks are left out: phones and widgets lack them.

export type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** Coordinates are the drawing's own, not fractions of the shape. */
export type Gradient = { stops: readonly GradientStop[] } & (
  | { kind: 'linearGradient'; x1: number; y1: number; x2: number; y2: number }
  | { kind: 'radialGradient'; cx: number; cy: number; r: number }
);

export interface Style {
  /** No fill unless given. */
  fill?: string | Gradient;
  fillOpacity?: number;
  fillRule?: 'evenodd';
  stroke?: string | Gradient;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  strokeDasharray?: string;
  transform?: string;
}

export interface Group {
  kind: 'g';
  shapes: readonly Shape[];
  /** Path data outside which nothing of the group shows. */
  clip?: string;
  transform?: string;
}

export type Shape =
  | Group
  | (Style &
      (
        | { kind: 'path'; d: string }
        | { kind: 'circle'; cx: number; cy: number; r: number }
        | { kind: 'ellipse'; cx: number; cy: number; rx: number; ry: number }
        | { kind: 'rect'; x: number; y: number; width: number; height: number; rx?: number }
      ));

export interface Drawing {
  viewBox: readonly [x: number, y: number, width: number, height: number];
  shapes: readonly Shape[];
}

/** A square drawing that reaches 100 units from its centre, so that layers line up. */
export function centredDrawing(shapes: readonly Shape[]): Drawing {
  return { viewBox: [-100, -100, 200, 200], shapes };
}
