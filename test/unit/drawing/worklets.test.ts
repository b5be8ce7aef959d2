// A phone runs a worklet in a separate runtime, from its serialized code and closure. A browser
// does not, so it hides calls to non-worklets and captures of values that are declared later.
import { runInNewContext } from 'node:vm';
import { PLANET_IDS } from '@/astronomy';
import { buildEllipsePath } from '@/drawing/ellipse';
import {
  buildAnglePath,
  buildRaysPath,
  buildSignalPath,
  buildTrailPath,
} from '@/drawing/orbitPaths';
import { computeDiagramMetrics, computeKeyframe, computeOrbitScene } from '@/drawing/orbitScene';
import {
  computeCentrePt,
  computePlanetScale,
  computePositionAt,
  computeStripLayout,
} from '@/drawing/strip';

function loadInIsolatedRuntime(value) {
  if (typeof value !== 'function') return value;
  if (!value.__initData) throw new Error(`${value.name} is not a worklet.`);
  const closure = Object.entries(value.__closure).map(([name, captured]) => [
    name,
    loadInIsolatedRuntime(captured),
  ]);
  return runInNewContext(`(${value.__initData.code})`).bind({
    __closure: Object.fromEntries(closure),
  });
}

const metrics = computeDiagramMetrics(390, 333);
const keyframes = PLANET_IDS.map((id) => computeKeyframe(id, 0, metrics.radiusPt, 'compressed'));
const { earth, planet } = keyframes[0];
const { centresPt } = computeStripLayout(390);

test.each([
  ['computeOrbitScene', computeOrbitScene, [keyframes, 3.4, metrics]],
  ['buildEllipsePath', buildEllipsePath, [planet]],
  ['buildTrailPath', buildTrailPath, [planet, 3]],
  ['buildRaysPath', buildRaysPath, [earth, planet]],
  ['buildSignalPath', buildSignalPath, [earth, planet]],
  ['buildAnglePath', buildAnglePath, [earth, planet, 20]],
  ['computeCentrePt', computeCentrePt, [centresPt, 3.4, 4]],
  ['computePlanetScale', computePlanetScale, [3.4, 4]],
  ['computePositionAt', computePositionAt, [centresPt, 200]],
])('%s returns the same result in an isolated runtime', (_name, worklet, args) => {
  const actual = loadInIsolatedRuntime(worklet)(...args);
  expect(JSON.stringify(actual)).toBe(JSON.stringify(worklet(...args)));
});
