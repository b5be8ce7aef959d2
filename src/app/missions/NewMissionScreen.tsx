import type { ReactElement } from 'react';
import { MissionForm } from '@/components/missions/MissionForm';

export function NewMissionScreen(): ReactElement {
  return <MissionForm />;
}
