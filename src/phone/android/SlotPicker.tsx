import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { Icon } from '@/components/controls/Icon';
import { RadioCards, type RadioOption } from '@/components/forms/RadioCards';
import { OutlinedGroup } from '@/components/layouts/OutlinedGroup';
import { Planet } from '@/components/sky/Planet';
import { describeWidget } from '@/components/widgets/WidgetCard';
import { MAX_WIDGETS_PER_KIND } from '@/constants/limits';
import { formatWidgetName } from '@/format/widget/names';
import type { ResolvedWidget, WidgetSlot } from '@/models/widget';

/** Small enough for Saturn's rings to clear the card's border. */
const PICTURE_SIZE_PT = 24;

interface Props {
  savedWidgets: readonly ResolvedWidget[];
  /** The slot that the next saved configuration of this kind will get. */
  freeSlot: WidgetSlot;
  selectedSlot: number;
  onChange: (slot: number) => void;
}

export function SlotPicker({
  savedWidgets,
  freeSlot,
  selectedSlot,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const options: RadioOption<number>[] = savedWidgets.map((widget) => ({
    value: widget.slot,
    label: formatWidgetName(widget),
    description: describeWidget(widget),
    picture: <Planet planet={widget.planet} sizePt={PICTURE_SIZE_PT} />,
  }));
  if (freeSlot.slot <= MAX_WIDGETS_PER_KIND) {
    options.push({
      value: freeSlot.slot,
      label: `A new ${freeSlot.kind}`,
      description: 'Tap it on your Home screen to set it up',
      picture: <Icon name="plus" color={colors.primary} size={PICTURE_SIZE_PT} />,
    });
  }

  return (
    <OutlinedGroup legend="This widget shows">
      <RadioCards label="Saved widget" options={options} value={selectedSlot} onChange={onChange} />
    </OutlinedGroup>
  );
}
