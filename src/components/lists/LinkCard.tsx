import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { Icon, type IconName } from '../controls/Icon';
import { MutedText } from '../controls/MutedText';
import { FigureCard } from './FigureCard';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
  testID?: string;
}

/** Leads to another screen. */
export function LinkCard({ icon, description, ...card }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <FigureCard {...card} lead={<Icon name={icon} color={colors.primary} size={28} />}>
      <MutedText variant="bodySmall">{description}</MutedText>
    </FigureCard>
  );
}
