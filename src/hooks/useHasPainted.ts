import { useEffect, useState } from 'react';

/**
 * False until the caller's first frame is on screen. Modules load on first use, so a component
 * that renders only once this is true adds nothing to the time to that frame.
 */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    // An animation frame callback runs before the paint; a timeout set inside it runs after.
    const frameId = requestAnimationFrame(() => setTimeout(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return hasPainted;
}
