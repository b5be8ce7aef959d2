const CHANNEL_SHIFTS = [16, 8, 0];

/** Interpolates two `#RRGGBB` colours; `fraction` is 0 at `from` and 1 at `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const fromRgb = parseInt(from.slice(1), 16);
  const toRgb = parseInt(to.slice(1), 16);
  const mixedRgb = CHANNEL_SHIFTS.reduce((rgb, shift) => {
    const channel =
      ((fromRgb >> shift) & 255) * (1 - fraction) + ((toRgb >> shift) & 255) * fraction;
    return rgb | (Math.round(channel) << shift);
  }, 0);
  return `#${mixedRgb.toString(16).padStart(6, '0')}`;
}
