import fc from 'fast-check';
import { PLANET_IDS } from '@/astronomy';
import { computeDiagramMetrics, computeKeyframe, computeOrbitScene } from '@/drawing/orbitScene';
import { anyUtcMs } from '../../arbitraries';

const anyDiagram = fc
  .record({
    utcMs: anyUtcMs,
    scale: fc.constantFrom('true', 'compressed'),
    size: fc.constantFrom([320, 230], [390, 333], [597, 492]),
    position: fc.integer({ min: 0, max: 28 }).map((quarters) => quarters / 4),
  })
  .map(({ utcMs, scale, size, position }) => {
    const metrics = computeDiagramMetrics(size[0], size[1]);
    const keyframes = PLANET_IDS.map((id) => computeKeyframe(id, utcMs, metrics.radiusPt, scale));
    return { metrics, keyframes, position, scene: computeOrbitScene(keyframes, position, metrics) };
  });

/** Negative when the boxes overlap. */
const computeGap = (a, b) =>
  Math.max(
    Math.abs(a.x - b.x) - a.halfWidth - b.halfWidth,
    Math.abs(a.y - b.y) - a.halfHeight - b.halfHeight,
  );

function assertForAnyDiagram(predicate) {
  fc.assert(fc.property(anyDiagram, predicate), { numRuns: 500 });
}

test('labels stay inside the frame', () => {
  assertForAnyDiagram(({ scene, metrics }) => {
    for (const { x, y, halfWidth, halfHeight } of Object.values(scene.labels)) {
      expect(Math.abs(x) + halfWidth).toBeLessThan(metrics.widthPt / 2);
      expect(Math.abs(y) + halfHeight).toBeLessThan(metrics.heightPt / 2);
    }
  });
});

test('labels do not overlap each other', () => {
  assertForAnyDiagram(({ scene: { labels } }) => {
    expect(computeGap(labels.planet, labels.earth)).toBeGreaterThanOrEqual(0);
    expect(computeGap(labels.planet, labels.angle)).toBeGreaterThanOrEqual(0);
    expect(computeGap(labels.earth, labels.angle)).toBeGreaterThanOrEqual(0);
  });
});

test("labels do not overlap the planet's marker", () => {
  assertForAnyDiagram(({ scene, metrics }) => {
    const radiusPt = metrics.markerDiameterPt / 2;
    const marker = { ...scene.planet.position, halfWidth: radiusPt, halfHeight: radiusPt };
    for (const label of Object.values(scene.labels)) {
      expect(computeGap(label, marker)).toBeGreaterThanOrEqual(0);
    }
  });
});

test("the planet's position is continuous in the strip position", () => {
  assertForAnyDiagram(({ scene, keyframes, position, metrics }) => {
    const previous = computeOrbitScene(keyframes, Math.max(0, position - 0.001), metrics);
    const [a, b] = [scene.planet.position, previous.planet.position];
    expect(Math.hypot(a.x - b.x, a.y - b.y)).toBeLessThan(1);
  });
});
