import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { WIDGET_KIND_NAMES } from '@/format/widgetContent';
import type { WidgetKind } from '@/models/widget';
import { Icon, type IconName } from '../controls/Icon';
import { RadioCards } from '../forms/RadioCards';

const KINDS: readonly { kind: WidgetKind; icon: IconName; description: string }[] = [
  { kind: 'dial', icon: 'clock-outline', description: 'The time of day on one world' },
  { kind: 'orbit', icon: 'orbit', description: 'Its place and its distance' },
  { kind: 'timer', icon: 'timer-outline', description: 'Starts a session in one tap' },
];

interface Props {
  value: WidgetKind;
  onChange: (kind: WidgetKind) => void;
}

export function KindPicker({ value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const options = KINDS.map(({ kind, icon, description }) => ({
    value: kind,
    label: WIDGET_KIND_NAMES[kind],
    description,
    picture: <Icon name={icon} color={colors.primary} />,
  }));
  return <RadioCards label="Kind" options={options} value={value} onChange={onChange} />;
}
