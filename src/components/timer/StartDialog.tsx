import type { ReactElement } from 'react';
import {
  formatEarthEquivalent,
  formatEarthLength,
  formatPlanetLength,
  sessionTitle,
} from '@/format/session';
import type { StartConfirmation } from '@/hooks/useStartConfirmation';
import { isLongSession } from '@/models/session';
import { ConfirmDialog } from '../modals/ConfirmDialog';

/** Confirms a start that replaces a session, exceeds 24 Earth hours, or both. */
export function StartDialog({
  plan,
  replacedSession,
  ...handlers
}: StartConfirmation): ReactElement {
  const isLong = isLongSession(plan);
  const sentences = [
    replacedSession && `“${sessionTitle(replacedSession)}” will be cancelled.`,
    isLong && 'The new session runs for more than 24 Earth hours.',
  ];
  const keyValue = isLong
    ? { value: formatEarthLength(plan), caption: `on Earth, for ${formatPlanetLength(plan)}` }
    : { value: formatPlanetLength(plan), caption: formatEarthEquivalent(plan) };

  return (
    <ConfirmDialog
      {...handlers}
      title={replacedSession ? 'Replace your session?' : 'Start a long session?'}
      message={sentences.filter(Boolean).join(' ')}
      keyValue={keyValue}
      cancelLabel={replacedSession ? 'Keep it' : 'Not now'}
      confirmLabel={replacedSession ? 'Replace' : 'Start'}
    />
  );
}
