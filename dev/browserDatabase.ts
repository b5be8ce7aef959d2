import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/services/database';
import { Refusal } from '@/services/refusal';

/** Long enough for the previous page to release its lock during a reload. */
const LOCK_TIMEOUT_MS = 1000;

/**
 * expo-sqlite's web worker needs exclusive access to its files and does not recover from a
 * conflict, so a tab acquires a Web Lock first and holds it until the tab closes.
 */
export function openBrowserDatabase(name: string): Promise<SqlConnection> {
  const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal }, async () => {
        resolve(await openDatabaseAsync(name));
        // The lock is released when this promise settles.
        await new Promise<never>(() => {});
      })
      .catch((error: unknown) =>
        reject(
          error === signal.reason
            ? new Refusal('Othernoon is open in another tab. Close that tab, then try again.')
            : error,
        ),
      );
  });
}
