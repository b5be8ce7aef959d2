const FINISH_BUZZ_MS = 200;

export function playFinishHaptic(): void {
  // A browser logs an error for a page that vibrates before it has been touched.
  if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(FINISH_BUZZ_MS);
}

export function keepScreenAwake(): () => void {
  const lock = navigator.wakeLock.request('screen').catch(() => null);
  return () => void lock.then((held) => held?.release());
}

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSystemSetting(): Promise<void> {
  alert('Allow notifications in the site settings, beside the address bar.');
}
