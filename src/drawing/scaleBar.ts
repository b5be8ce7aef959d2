const ROUND_LENGTHS_AU = [20, 10, 5, 2, 1, 0.5, 0.2];
const MIN_LENGTH_AU = 0.1;

/** The longest round length whose bar is at most `maxWidthPt` wide. */
export function chooseScaleBarAu(ptPerAu: number, maxWidthPt: number): number {
  return ROUND_LENGTHS_AU.find((lengthAu) => lengthAu * ptPerAu <= maxWidthPt) ?? MIN_LENGTH_AU;
}
