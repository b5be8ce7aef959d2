import { useDeferredValue } from 'react';

/**
 * False in the caller's first render, and true in a low-priority render after it. Modules load on
 * first use, so a component that renders only once this is true does not delay the first frame.
 */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
