import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { FIRST_TYPED_UTC_MS, LAST_TYPED_UTC_MS } from '@/format/instant';
import { useRequired } from './required';
import { useServices } from './services';

interface TimeTravelState {
  /** Null while the view is live. */
  utcMs: number | null;
  /** Always true when `utcMs` is set, because the panel is the "not live" indicator. */
  isPanelOpen: boolean;
}

const TimeTravelContext = createContext<StoreApi<TimeTravelState> | null>(null);

/** The time that Clock and Orbit share. It is never stored, so a restart returns to now. */
export function TimeTravelProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() =>
    createStore<TimeTravelState>(() => ({ utcMs: null, isPanelOpen: false })),
  );
  return <TimeTravelContext value={store}>{children}</TimeTravelContext>;
}

/** The instant travelled to, or null while the view is live. */
export function useTravelUtcMs(): number | null {
  return useStore(useRequired(TimeTravelContext), (state) => state.utcMs);
}

export function useIsLive(): boolean {
  return useStore(useRequired(TimeTravelContext), (state) => state.utcMs === null);
}

function clampToSupportedRange(utcMs: number): number {
  return Math.min(LAST_TYPED_UTC_MS, Math.max(FIRST_TYPED_UTC_MS, utcMs));
}

/** Returns a setter for the instant on view. Null returns to the live time. */
export function useTravelTo(): (utcMs: number | null) => void {
  const store = useRequired(TimeTravelContext);
  return useCallback(
    (utcMs) => {
      if (utcMs === null) store.setState({ utcMs });
      else store.setState({ utcMs: clampToSupportedRange(utcMs), isPanelOpen: true });
    },
    [store],
  );
}

/** Opening or closing the panel resets the view to the live time. */
export function useTravelPanelState(): [isOpen: boolean, setIsOpen: (isOpen: boolean) => void] {
  const store = useRequired(TimeTravelContext);
  const setIsOpen = useCallback(
    (isPanelOpen: boolean) => store.setState({ utcMs: null, isPanelOpen }),
    [store],
  );
  return [useStore(store, (state) => state.isPanelOpen), setIsOpen];
}

/** Returns a setter that derives the instant from the one on view, without subscribing to it. */
export function useTravelBy(): (update: (viewUtcMs: number) => number) => void {
  const store = useRequired(TimeTravelContext);
  const { clock } = useServices().device;
  const travelTo = useTravelTo();
  return (update) => travelTo(update(store.getState().utcMs ?? clock()));
}
