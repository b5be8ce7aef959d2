import { memo, type ReactElement } from 'react';
import { Text, useTheme } from 'react-native-paper';
import { PLANET_COLORS } from '@/constants/colors';
import { formatEpoch, formatSite, type SolText } from '@/format/mission';
import { useSolText, useTimeFormat } from '@/hooks/useMissions';
import type { Mission } from '@/models/mission';
import { Icon } from '../controls/Icon';
import { MutedText } from '../controls/MutedText';
import { Figure, FigureCard } from '../lists/FigureCard';
import { PinButton } from './PinButton';

interface Props {
  mission: Mission;
  onOpen: (missionId: string) => void;
}

/** Memoized on the formatted text, which changes once a minute rather than on every tick. */
const CardContent = memo(function CardContent({
  mission,
  onOpen,
  figure,
  status,
  time,
  ending,
}: Props & SolText): ReactElement {
  const { colors } = useTheme();
  const { clock24 } = useTimeFormat();
  const hasLanded = figure !== null;

  return (
    <FigureCard
      testID="mission-card"
      title={mission.name}
      stripeColor={PLANET_COLORS[mission.planet]}
      hint="Opens this mission"
      onPress={() => onOpen(mission.id)}
      lead={
        hasLanded ? (
          <Figure testID="mission-sol" value={figure} unit="sol" />
        ) : (
          <Icon name="rocket-launch-outline" color={colors.primary} size={30} />
        )
      }
      trailing={<PinButton mission={mission} tone="plain" />}
    >
      {!hasLanded && (
        <Text testID="mission-sol" variant="labelLarge" style={{ color: colors.primary }}>
          {status}
        </Text>
      )}
      <MutedText variant="bodySmall">
        <Text variant="labelMedium">{time}</Text> · {formatSite(mission)}
      </MutedText>
      <MutedText variant="bodySmall">{formatEpoch(mission, hasLanded, clock24)}</MutedText>
      {ending !== null && <MutedText variant="bodySmall">{ending}</MutedText>}
    </FigureCard>
  );
});

export function MissionCard(props: Props): ReactElement {
  const solText = useSolText(props.mission);
  return <CardContent {...props} {...solText} />;
}
