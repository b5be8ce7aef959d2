import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequired } from './required';

const TimeTravelContext = createContext<StoreApi<number | null> | null>(null);

/** The time that Clock and Orbit share. It is never stored, so a restart returns to now. */
export function TimeTravelProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore<number | null>(() => null));
  return <TimeTravelContext value={store}>{children}</TimeTravelContext>;
}

/** The instant travelled to, or null while the view is live. */
export function useTravelUtcMs(): number | null {
  return useStore(useRequired(TimeTravelContext));
}

/** Goes to an instant, or back to now with null. */
export function useTravelTo(): (utcMs: number | null) => void {
  return useRequired(TimeTravelContext).setState;
}
