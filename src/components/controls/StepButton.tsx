import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { RoundButton, type RoundButtonProps } from './RoundButton';

const HOLD_DELAY_MS = 350;
const REPEAT_MS = 70;

interface Props extends Pick<RoundButtonProps, 'icon' | 'label' | 'tone' | 'testID'> {
  onStep: () => void;
}

/** Steps once on a tap, and repeats while held. */
export function StepButton({ onStep, ...button }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <RoundButton
      {...button}
      onPress={onStep}
      delayLongPress={HOLD_DELAY_MS}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
