import type { ReactElement } from 'react';
import { useTravelPanelState } from '@/contexts/timeTravel';
import { RoundButton } from '../controls/RoundButton';

/** The app bar action that toggles `TimeTravelPanel`. */
export function TimeTravelButton(): ReactElement {
  const [isOpen, setIsOpen] = useTravelPanelState();
  return (
    <RoundButton
      icon="history"
      label="Time travel"
      aria-expanded={isOpen}
      tone={isOpen ? 'tonal' : 'onDark'}
      onPress={() => setIsOpen(!isOpen)}
    />
  );
}
