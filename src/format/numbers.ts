export const MINUS = '−';

/** Fixed decimals, with a true minus sign and never −0. */
export function formatFixed(value: number, decimals: number): string {
  const digits = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(digits) > 0 ? MINUS + digits : digits;
}

/** A whole number with its thousands marked: 211,232,194. */
export function formatGrouped(value: number): string {
  return formatFixed(value, 0).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 sol", "1,200 sols". */
export function formatCount(count: number, noun: string): string {
  return `${formatGrouped(count)} ${noun}${count === 1 ? '' : 's'}`;
}
