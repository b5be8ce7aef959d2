// Runs random histories against the real runner and SQL, and against an independent model.
import fc from 'fast-check';
import { IOS_ALERT_ID } from '@/phone/iosAlertId';
import { createPlan } from '../../fixtures/sessions';
import { createAppProcess } from '../../standIns/appProcess';
import { createDevice } from '../../standIns/device';

const HISTORY_COUNT = 1000;
const TIMEOUT_MS = 180_000;
const MINUTE_MS = 60_000;
const MAX_CHECKPOINTS_PER_COMMAND = 24;

const anyStep = fc.record({
  clockJumpMs: fc.oneof(
    { weight: 6, arbitrary: fc.nat(5 * MINUTE_MS) },
    { weight: 2, arbitrary: fc.integer({ min: -30 * MINUTE_MS, max: 30 * MINUTE_MS }) },
    { weight: 1, arbitrary: fc.constantFrom(-1440 * MINUTE_MS, 1440 * MINUTE_MS) },
  ),
  action: fc.constantFrom('start', 'replace', 'pause', 'resume', 'cancel', 'settle', 'claim'),
  planetMinutes: fc.integer({ min: 1, max: 25 }),
  fault: fc.constantFrom(null, null, 'failedWrite', 'kill'),
  killCheckpoint: fc.nat(MAX_CHECKPOINTS_PER_COMMAND),
});

const isActive = (model) => ['running', 'paused'].includes(model?.state);

function settleModel(model, nowMs) {
  if (model?.state !== 'running') return model;
  if (nowMs >= model.endMs) return { ...model, state: 'finished' };
  return { ...model, endMs: Math.min(model.endMs, nowMs + model.lengthMs) };
}

function reduceModel(previous, { action, planetMinutes }, newId, nowMs) {
  const model = settleModel(previous, nowMs);
  if (action === 'replace' || (action === 'start' && !isActive(model))) {
    const lengthMs = planetMinutes * MINUTE_MS;
    return { id: newId, state: 'running', lengthMs, endMs: nowMs + lengthMs };
  }
  if (action === 'pause' && model?.state === 'running') {
    return { ...model, state: 'paused', remainingMs: model.endMs - nowMs };
  }
  if (action === 'resume' && model?.state === 'paused') {
    return { ...model, state: 'running', endMs: nowMs + model.remainingMs };
  }
  return action === 'cancel' && isActive(model) ? { ...model, state: 'cancelled' } : model;
}

function createCommand({ action, planetMinutes }, currentId, newId) {
  if (action !== 'start' && action !== 'replace') return { type: action, id: currentId ?? 'none' };
  const plan = createPlan({ planetMinutes, hourMode: 'earthSecond' });
  const replacesId = action === 'replace' ? currentId : undefined;
  return { type: 'start', id: newId, plan, replacesId };
}

async function expectDeviceToMatch(device, model) {
  const rows = await device.sqlite.getAllAsync('SELECT id, state FROM timerSession', []);
  expect(rows).toEqual(model ? [{ id: model.id, state: model.state }] : []);
  const alertTimesMs = device.notifier.pending().map(({ atMs }) => atMs);
  expect(alertTimesMs).toEqual(model?.state === 'running' ? [model.endMs] : []);
  expect(device.notifier.onLockScreen).toEqual(
    isActive(model) ? expect.objectContaining(rows[0]) : null,
  );
}

async function runHistory(steps, hasFixedAlertId) {
  const device = await createDevice();
  if (hasFixedAlertId) device.notifier.alertId = () => IOS_ALERT_ID;
  const announcedIds = [];
  let model = null;
  let app;

  async function claimFinish() {
    const session = await app.sessionRunner.claimFinish();
    if (!session || app.isKilled) return;
    expect(announcedIds).not.toContain(session.id);
    announcedIds.push(session.id);
  }

  async function relaunchApp() {
    app = createAppProcess(device);
    await app.sessionRunner.sync();
    await claimFinish();
    const wasRunning = model?.state === 'running';
    model = settleModel(model, device.clock());
    if (wasRunning && model.state === 'finished') expect(announcedIds).toContain(model.id);
    await expectDeviceToMatch(device, model);
  }

  await relaunchApp();
  for (const [index, step] of steps.entries()) {
    device.advance(step.clockJumpMs);
    app.commitCount = 0;
    app.areWritesFailing = step.fault === 'failedWrite';
    app.checkpointsUntilKill = step.fault === 'kill' ? step.killCheckpoint : Infinity;

    if (step.action === 'claim') {
      await claimFinish();
    } else {
      const newId = `session-${index}`;
      await Promise.allSettled([app.sessionRunner.send(createCommand(step, model?.id, newId))]);
      const isApplied = step.fault === null || app.commitCount > 0;
      if (isApplied) model = reduceModel(model, step, newId, device.clock());
    }
    if (step.fault === 'kill') await relaunchApp();
  }
  await relaunchApp();
  // sql.js gives each database a random 32-bit file name, so an unclosed one can be reopened by chance.
  device.sqlite.close();
}

test(
  'after every relaunch the session, its alert and its announcement match the model',
  () => {
    const anyHistory = fc.noBias(fc.array(anyStep, { minLength: 1, maxLength: 24, size: 'max' }));
    return fc.assert(fc.asyncProperty(anyHistory, fc.boolean(), runHistory), {
      numRuns: HISTORY_COUNT,
    });
  },
  TIMEOUT_MS,
);
