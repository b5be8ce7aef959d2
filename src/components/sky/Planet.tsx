import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanetId } from '@/astronomy';
import { useSettings } from '@/contexts/settings';
import { drawGlobe, rowSpread, type GlobeView } from '@/drawing/globe';
import type { Drawing } from '@/drawing/shapes';
import { appearanceOf } from '@/models/appearance';
import { Picture } from './Picture';

const LARGE_FROM_PT = 72;

/** Strips, diagrams and list rows repeat the same few small globes, so each is projected once. */
const smallGlobeCache = new Map<string, Drawing>();

function getGlobe(view: GlobeView): Drawing {
  if (view.detail === 'large') return drawGlobe(view);
  const key = JSON.stringify(view);
  const drawing = smallGlobeCache.get(key) ?? drawGlobe(view);
  smallGlobeCache.set(key, drawing);
  return drawing;
}

interface Props {
  planet: PlanetId;
  /** The room it takes in a layout. Rings reach beyond it. */
  sizePt: number;
}

/** A lit planet with the user's chosen face, showing its best-known side. */
export const Planet = memo(function Planet({ planet, sizePt }: Props): ReactElement {
  const appearance = useSettings(appearanceOf);
  const detail = sizePt < LARGE_FROM_PT ? 'small' : 'large';
  const drawing = useMemo(
    () => getGlobe({ planet, appearance, detail }),
    [planet, appearance, detail],
  );

  return (
    <View style={[styles.room, { width: sizePt, height: sizePt }]}>
      <View style={{ position: 'absolute', inset: (sizePt * (1 - rowSpread(planet))) / 2 }}>
        <Picture drawing={drawing} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  room: { pointerEvents: 'none' },
});
