import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { modulo } from '@/astronomy/math';
import { MS_PER_MINUTE } from '@/astronomy/units';
import { Dialog } from '@/components/modals/Dialog';
import { useSettings } from '@/contexts/settings';
import { FIRST_TYPED_UTC_MS, LAST_TYPED_UTC_MS } from '@/format/instant';
import type { DatePickerProps } from '@/services/datePicker';

const UTC_RANGE = {
  timeZoneName: 'UTC',
  minimumDate: new Date(FIRST_TYPED_UTC_MS),
  maximumDate: new Date(LAST_TYPED_UTC_MS),
};

interface StepProps extends DatePickerProps {
  mode: 'date' | 'time';
}

function AndroidStep({ mode, initialUtcMs, onPick, onCancel }: StepProps): null {
  const is24Hour = useSettings((settings) => settings.clock24);
  // The library's component would open the dialog afresh whenever a parent redraws.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...UTC_RANGE,
      mode,
      is24Hour,
      value: new Date(initialUtcMs),
      onValueChange: (_event, date) => onPick(date.getTime()),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosStep({ mode, initialUtcMs, onPick, onCancel }: StepProps): ReactElement {
  const { dark } = useTheme();
  const [value, setValue] = useState(new Date(initialUtcMs));
  return (
    <Dialog
      title={mode === 'date' ? 'Date in UTC' : 'Time in UTC'}
      onDismiss={onCancel}
      hasOwnScrolling
      buttons={[
        { label: 'Cancel', tone: 'outlined', onPress: onCancel },
        { label: mode === 'date' ? 'Next' : 'Done', onPress: () => onPick(value.getTime()) },
      ]}
    >
      <DateTimePicker
        {...UTC_RANGE}
        mode={mode}
        display="spinner"
        themeVariant={dark ? 'dark' : 'light'}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.wheels}
      />
    </Dialog>
  );
}

/** The date, then the time: Android has no picker of both, and iOS's wheels for both lack a year. */
export function SystemDatePicker({
  initialUtcMs,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const [dayUtcMs, setDayUtcMs] = useState<number | null>(null);
  const Step = Platform.OS === 'android' ? AndroidStep : IosStep;
  const mode = dayUtcMs === null ? 'date' : 'time';
  // Neither picker shows seconds, so none may linger from the first value.
  const finish = (utcMs: number): void => onPick(utcMs - modulo(utcMs, MS_PER_MINUTE));

  return (
    <Step
      key={mode}
      mode={mode}
      initialUtcMs={dayUtcMs ?? initialUtcMs}
      onPick={mode === 'date' ? setDayUtcMs : finish}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
