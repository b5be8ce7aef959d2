import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequired } from './required';

export interface Notice {
  message: string;
  /** Differs between two notices with the same words. */
  serial: number;
}

const NoticeContext = createContext<StoreApi<Notice | null> | null>(null);

export function NoticeProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore<Notice | null>(() => null));
  return <NoticeContext value={store}>{children}</NoticeContext>;
}

/** Shows a message in the app's one snackbar. */
export function useNotify(): (message: string) => void {
  const store = useRequired(NoticeContext);
  return useCallback(
    (message) => store.setState((last) => ({ message, serial: (last?.serial ?? 0) + 1 })),
    [store],
  );
}

export function useNotice(): { notice: Notice | null; dismiss: () => void } {
  const store = useRequired(NoticeContext);
  return { notice: useStore(store), dismiss: () => store.setState(null) };
}
