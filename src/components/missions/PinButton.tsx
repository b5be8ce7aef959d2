import type { ReactElement } from 'react';
import { useTogglePin } from '@/hooks/useMissions';
import type { Mission } from '@/models/mission';
import { RoundButton, type RoundButtonProps } from '../controls/RoundButton';

interface Props extends Pick<RoundButtonProps, 'tone'> {
  mission: Mission;
}

export function PinButton({ mission, tone }: Props): ReactElement {
  const togglePin = useTogglePin();
  return (
    <RoundButton
      icon={mission.pinned ? 'pin' : 'pin-outline'}
      label={`${mission.pinned ? 'Unpin' : 'Pin'} ${mission.name}`}
      tone={tone}
      onPress={() => togglePin(mission)}
    />
  );
}
