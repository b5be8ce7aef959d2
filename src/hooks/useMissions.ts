import { useCallback, useMemo } from 'react';
import { useNotify } from '@/contexts/notices';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import { getSolText, type SolText } from '@/format/mission';
import type { ClockFace } from '@/models/hourMode';
import type { Landing, Mission } from '@/models/mission';
import { useCollection, type Loaded } from './useCollection';

/** Sorted newest first, so that a mission is visible without scrolling once it is saved. */
export function useMissions(): Loaded<Mission> {
  const missions = useCollection(useServices().missions);
  const items = useMemo(() => [...missions.items].reverse(), [missions.items]);
  return { ...missions, items };
}

export function useTogglePin(): (mission: Mission) => void {
  const { missions } = useServices();
  const notify = useNotify();
  return useCallback(
    (mission) => {
      missions
        .save({ ...mission, pinned: !mission.pinned })
        .catch(() => notify('The pin could not be saved. Try again.'));
    },
    [missions, notify],
  );
}

export function useTimeFormat(): Omit<ClockFace, 'planet'> {
  return useSettings(({ hourMode, clock24 }) => ({ hourMode, clock24 }));
}

/** Re-renders the caller on every tick. */
export function useSolText(landing: Landing): SolText {
  return getSolText(landing, useTickUtcMs(), useTimeFormat());
}
