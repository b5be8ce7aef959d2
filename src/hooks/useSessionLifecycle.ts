import { useEffect, useState } from 'react';
import { useIsForeground } from '@/contexts/foreground';
import { useServices } from '@/contexts/services';
import { useSessionState } from '@/contexts/session';
import { useSettings } from '@/contexts/settings';
import { isFinishUnseen, reduceSession, remainingMs, type Session } from '@/models/session';

/** One timeout to `endsAt` would overflow after 24 days and miss device clock changes. */
const POLL_INTERVAL_MS = 1000;

/** Syncs the runner on launch, on foreground, at `endsAt` and after a device clock change. */
export function useSessionSync(): void {
  const { sessionRunner, device } = useServices();
  const isForeground = useIsForeground();
  const session = useSessionState((state) => state.session);

  useEffect(() => {
    if (isForeground) void sessionRunner.sync();
  }, [isForeground, sessionRunner]);

  useEffect(() => {
    if (!isForeground || session?.state !== 'running') return;
    let timeout: ReturnType<typeof setTimeout>;
    const pollClock = (): void => {
      const nowMs = device.clock();
      const isStale = reduceSession(session, { type: 'settle' }, nowMs) !== session;
      if (isStale) void sessionRunner.sync();
      const untilEndMs = isStale ? Infinity : remainingMs(session, nowMs);
      timeout = setTimeout(pollClock, Math.min(untilEndMs, POLL_INTERVAL_MS));
    };
    pollClock();
    return () => clearTimeout(timeout);
  }, [isForeground, session, sessionRunner, device]);
}

/** Holds a wake lock while a session runs in the foreground and the `keepAwake` setting is on. */
export function useSessionWakeLock(): void {
  const { device } = useServices();
  const isForeground = useIsForeground();
  const isEnabled = useSettings((settings) => settings.keepAwake);
  const isRunning = useSessionState(({ session }) => session?.state === 'running');

  useEffect(() => {
    if (isForeground && isEnabled && isRunning) return device.keepScreenAwake();
  }, [isForeground, isEnabled, isRunning, device]);
}

/** Claims a finished session once, in the foreground, and holds it until `dismissFinish`. */
export function useFinishedSession(): {
  finishedSession: Session | null;
  dismissFinish: () => void;
} {
  const { sessionRunner, device } = useServices();
  const isForeground = useIsForeground();
  const latestId = useSessionState(({ session }) => session?.id);
  // A claim that failed is retried once `failure` clears.
  const isClaimable = useSessionState(
    ({ session, failure }) => isFinishUnseen(session) && !failure,
  );
  const [claimedSession, setClaimedSession] = useState<Session | null>(null);

  useEffect(() => {
    if (!isForeground || !isClaimable) return;
    void sessionRunner.claimFinish().then((session) => {
      if (!session) return;
      setClaimedSession(session);
      device.playFinishHaptic();
    });
  }, [isForeground, isClaimable, latestId, sessionRunner, device]);

  return {
    // A widget can start the next session before this one is dismissed.
    finishedSession: claimedSession?.id === latestId ? claimedSession : null,
    dismissFinish: () => setClaimedSession(null),
  };
}
