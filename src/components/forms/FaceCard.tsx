import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { PlanetId } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { drawGlobe, rowSpread } from '@/drawing/globe';
import { DEFAULT_APPEARANCE, type Appearance } from '@/models/appearance';
import { Icon } from '../controls/Icon';
import { Picture } from '../sky/Picture';
import { Sky } from '../sky/Sky';
import { RADIO_CARD_BORDER_PT, RadioCardFrame, type RadioState } from './RadioCards';

const MIN_WIDTH_PT = 80;
const SKY_HEIGHT_PT = 108;
const GLOBE_SIZE_PT = 84;
const SKY_CORNER_RADIUS_PT = RADIUS.card - RADIO_CARD_BORDER_PT;

export interface Face {
  label: string;
  choice: Partial<Appearance>;
}

interface Props extends Face, RadioState {
  planet: PlanetId;
}

export function FaceCard({ planet, label, choice, isChosen, onPress }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Seven detailed globes would delay the screen, so they follow in a background render.
  const isGlobeVisible = useDeferredValue(true, false);
  const drawing = useMemo(() => {
    const appearance = { ...DEFAULT_APPEARANCE, ...choice };
    return isGlobeVisible ? drawGlobe({ planet, appearance, detail: 'large' }) : null;
  }, [isGlobeVisible, planet, choice]);

  return (
    <RadioCardFrame
      isChosen={isChosen}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: MIN_WIDTH_PT * fontScale }}
    >
      <Sky style={styles.sky}>
        <View
          testID="face-globe"
          style={[styles.globe, { height: GLOBE_SIZE_PT * rowSpread(planet) }]}
        >
          {drawing && <Picture drawing={drawing} />}
        </View>
        <View style={styles.radio}>
          <Icon
            name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
            color={isChosen ? SKY.accent : SKY.label}
            size={20}
          />
        </View>
      </Sky>
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
    </RadioCardFrame>
  );
}

const styles = StyleSheet.create({
  sky: {
    height: SKY_HEIGHT_PT,
    justifyContent: 'center',
    borderTopLeftRadius: SKY_CORNER_RADIUS_PT,
    borderTopRightRadius: SKY_CORNER_RADIUS_PT,
  },
  globe: { marginHorizontal: SPACE.gap, pointerEvents: 'none' },
  radio: { position: 'absolute', top: SPACE.tight, left: SPACE.tight },
  label: { paddingVertical: SPACE.gap, textAlign: 'center' },
});
