import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isGiant, planetName, type PlanetId } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import type { OrbitScale } from '@/drawing/orbit';
import { useOrbitSkyLayout } from '@/hooks/useOrbitSkyLayout';
import { useSelectedPlanet } from '@/hooks/useSelectedPlanet';
import { Icon } from '../controls/Icon';
import { PlanetStrip } from '../sky/PlanetStrip';
import { PlanetSwipeArea } from '../sky/PlanetSwipeArea';
import { OrbitDiagram } from './OrbitDiagram';
import { ScaleBars } from './ScaleBars';

const SCALE_NAMES: Record<OrbitScale, string> = { true: 'True scale', compressed: 'Compressed' };

function PlanetName({ planet }: { planet: PlanetId }): string {
  return planetName(planet);
}

interface ScaleToggleProps {
  scale: OrbitScale;
  onChange: (scale: OrbitScale) => void;
}

function ScaleToggle({ scale, onChange }: ScaleToggleProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint="Switches between the true and the compressed scale"
      onPress={() => onChange(scale === 'true' ? 'compressed' : 'true')}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      <View style={styles.chip}>
        <Icon name="swap-horizontal" color={SKY.accent} size={16} />
        <Text variant="labelMedium" maxFontSizeMultiplier={1.2} style={styles.chipLabel}>
          {SCALE_NAMES[scale]}
        </Text>
      </View>
    </Pressable>
  );
}

export function OrbitSky({ planet }: { planet: PlanetId }): ReactElement {
  const [, selectPlanet] = useSelectedPlanet();
  const [giantScale, setGiantScale] = useState<OrbitScale>('compressed');
  const { widthPt, metrics, hasLegendColumn } = useOrbitSkyLayout();

  return (
    <>
      <PlanetStrip selected={planet} onSelect={selectPlanet} widthPt={widthPt} Caption={PlanetName}>
        {(position) => (
          <PlanetSwipeArea>
            <OrbitDiagram
              planet={planet}
              position={position}
              giantScale={giantScale}
              metrics={metrics}
            />
          </PlanetSwipeArea>
        )}
      </PlanetStrip>
      <View style={hasLegendColumn ? styles.legendColumn : styles.legendRow}>
        <ScaleBars planet={planet} giantScale={giantScale} radiusPt={metrics.radiusPt} />
        {isGiant(planet) ? (
          <ScaleToggle scale={giantScale} onChange={setGiantScale} />
        ) : (
          <Text variant="bodySmall" maxFontSizeMultiplier={1.2} style={styles.scaleName}>
            {SCALE_NAMES.true}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legendRow: {
    height: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
  },
  legendColumn: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.gap,
    alignItems: 'flex-end',
  },
  scaleName: { color: SKY.label },
  toggle: { height: TOUCH_TARGET_PT, justifyContent: 'center', borderRadius: RADIUS.pill },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderWidth: 1,
    borderColor: SKY.track,
    borderRadius: RADIUS.pill,
  },
  chipLabel: { color: SKY.accent },
});
