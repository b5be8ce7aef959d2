import { useStore } from 'zustand';
import { isUnderWay, type Session } from '@/models/session';
import type { SessionState } from '@/services/sessionRunner';
import { useServices } from './services';

export function useSessionState<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useServices().sessionRunner.state, selector);
}

/** The running or paused session, or null. */
export function useActiveSession(): Session | null {
  return useSessionState(({ session }) => (isUnderWay(session) ? session : null));
}
