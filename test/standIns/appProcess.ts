import { createServices } from '@/services/services';

/** One launch of the app on `device`, with fault injection around every storage and alert call. */
export function createAppProcess(device) {
  const appProcess = {
    /** The process is killed once this many more checkpoints have passed. */
    checkpointsUntilKill: Infinity,
    isKilled: false,
    areWritesFailing: false,
    commitCount: 0,
  };

  function passCheckpoint() {
    if (appProcess.checkpointsUntilKill-- <= 0) appProcess.isKilled = true;
    if (appProcess.isKilled) throw new Error('Process killed');
  }

  /** Adds a checkpoint before and after each of `methodNames`. */
  function addCheckpoints(target, methodNames = Object.keys(target)) {
    const wrapper = { ...target };
    for (const name of methodNames) {
      wrapper[name] = async (...args) => {
        passCheckpoint();
        const result = await target[name](...args);
        passCheckpoint();
        return result;
      };
    }
    return wrapper;
  }

  const sqlite = addCheckpoints({
    ...device.sqlite,
    async withTransactionAsync(task) {
      await device.sqlite.withTransactionAsync(async () => {
        await task();
        if (appProcess.areWritesFailing) throw new Error('SQLITE_FULL');
      });
      appProcess.commitCount++;
    },
  });

  const { sessionRunner } = createServices({
    ...device,
    openDatabase: async () => sqlite,
    sharedStore: addCheckpoints(device.sharedStore, ['get', 'set', 'remove']),
    notifier: {
      ...addCheckpoints(device.notifier, ['permission', 'schedule', 'cancel', 'pendingIds']),
      countdown: addCheckpoints(device.notifier.countdown),
    },
  });
  return Object.assign(appProcess, { sessionRunner });
}
