import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shallow } from 'zustand/shallow';
import type { PlanetId } from '@/astronomy';
import { SPACE } from '@/constants/layout';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { appearanceOf } from '@/models/appearance';
import { FaceCard, type Face } from './FaceCard';

const FACE_GROUPS: readonly { planet: PlanetId; title: string; faces: readonly Face[] }[] = [
  {
    planet: 'venus',
    title: 'Venus face',
    faces: [
      { label: 'Cloud deck', choice: { venusFace: 'clouds' } },
      { label: 'Radar map', choice: { venusFace: 'radar' } },
    ],
  },
  {
    planet: 'earth',
    title: 'Earth face',
    faces: [
      { label: 'Continents', choice: { earthFace: 'faceA' } },
      { label: 'Clouds', choice: { earthFace: 'faceB' } },
      { label: 'Night lights', choice: { earthFace: 'faceC' } },
    ],
  },
  {
    planet: 'saturn',
    title: 'Saturn globe',
    faces: [
      { label: 'Planet-matched', choice: { saturnStyle: 'planet' } },
      { label: 'Ring-matched', choice: { saturnStyle: 'rings' } },
    ],
  },
];

export function AppearanceCards(): ReactElement[] {
  const appearance = useSettings(appearanceOf);
  const changeSettings = useChangeSettings();

  return FACE_GROUPS.map(({ planet, title, faces }) => (
    <View key={planet} style={styles.group}>
      <Text variant="titleMedium">{title}</Text>
      <View role="radiogroup" aria-label={title} style={styles.cards}>
        {faces.map((face) => (
          <FaceCard
            key={face.label}
            {...face}
            planet={planet}
            isChosen={shallow(appearance, { ...appearance, ...face.choice })}
            onPress={() => changeSettings(face.choice)}
          />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: SPACE.tight },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
});
