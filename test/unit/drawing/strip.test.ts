import fc from 'fast-check';
import { computePositionAt, computeStripLayout } from '@/drawing/strip';

const anyWidthPt = fc.integer({ min: 280, max: 1200 });

test("a pointer on a planet's centre resolves to that planet, whichever is selected", () => {
  fc.assert(
    fc.property(anyWidthPt, fc.nat(7), fc.nat(7), (widthPt, selectedIndex, index) => {
      const { centresPt } = computeStripLayout(widthPt);
      expect(Math.round(computePositionAt(centresPt, centresPt[selectedIndex][index]))).toBe(index);
    }),
  );
});

test('a pointer beyond either end is clamped to Mercury or Neptune', () => {
  const { centresPt } = computeStripLayout(390);
  expect([-50, 500].map((xPt) => computePositionAt(centresPt, xPt))).toEqual([0, 7]);
});
