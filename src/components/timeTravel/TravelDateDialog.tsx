import { useState, type ComponentProps, type ReactElement } from 'react';
import { MS_PER_SEC } from '@/astronomy/units';
import { useTickUtcMs } from '@/contexts/ticker';
import { useTravelTo } from '@/contexts/timeTravel';
import { formatInstant, parseInstant } from '@/format/instant';
import { DateField } from '../forms/DateField';
import { Dialog } from '../modals/Dialog';

export function TravelDateDialog({ onClose }: { onClose: () => void }): ReactElement {
  const viewUtcMs = useTickUtcMs();
  const travelTo = useTravelTo();
  const [text, setText] = useState(() =>
    formatInstant(Math.floor(viewUtcMs / MS_PER_SEC) * MS_PER_SEC),
  );
  const [error, setError] = useState<string>();

  function acceptInstant(utcMs: number): void {
    travelTo(utcMs);
    onClose();
  }

  function submitText(): void {
    const parsed = parseInstant(text);
    if (parsed.ok) acceptInstant(parsed.value);
    else setError(parsed.message);
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  return (
    <Dialog
      title="Go to a date"
      onDismiss={onClose}
      buttons={[
        { label: 'Cancel', tone: 'outlined', onPress: onClose },
        { label: 'Go', onPress: submitText },
      ]}
    >
      <BufferedDateField
        testID="travel-date"
        label="Date and time on Earth"
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitText}
        onPick={acceptInstant}
      />
    </Dialog>
  );
}

/**
 * Paper's Portal forwards props one render late, which moves the caret of a controlled input.
 * This keeps the text in state inside the portal and uses `value` only as the initial text.
 */
function BufferedDateField(props: ComponentProps<typeof DateField>): ReactElement {
  const [text, setText] = useState(props.value);
  return (
    <DateField
      {...props}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        props.onChangeText(newText);
      }}
    />
  );
}
