import {
  createContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequired } from './required';

const OpenDialogCountContext = createContext<StoreApi<number> | null>(null);

/** Counts open dialogs, so that screen readers and keyboards can be kept off what they cover. */
export function DialogCountProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore(() => 0));
  return <OpenDialogCountContext value={store}>{children}</OpenDialogCountContext>;
}

export function useCountAsOpenDialog(): void {
  const store = useRequired(OpenDialogCountContext);
  useLayoutEffect(() => {
    store.setState((count) => count + 1);
    return () => store.setState((count) => count - 1);
  }, [store]);
}

export function useIsDialogOpen(): boolean {
  return useStore(useRequired(OpenDialogCountContext), (count) => count > 0);
}
