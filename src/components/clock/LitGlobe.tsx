import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '@/contexts/settings';
import { drawGlobe, drawNightSide, type GlobeView } from '@/drawing/globe';
import { useSolarReading, type ChosenClock } from '@/hooks/useClock';
import { appearanceOf } from '@/models/appearance';
import { Picture } from '../sky/Picture';

/** The Sun must move this far before the edge of night moves by a visible amount. */
const SUN_STEP_DEG = 0.25;

function stepped(angleDeg: number): number {
  return Math.round(angleDeg / SUN_STEP_DEG) * SUN_STEP_DEG;
}

function NightSide({ clock, view }: { clock: ChosenClock; view: GlobeView }): ReactElement {
  const reading = useSolarReading(clock);
  const subsolarLongitudeEastDeg = stepped(reading.subsolarLongitudeEastDeg);
  const subsolarLatitudeDeg = stepped(reading.subsolarLatitudeDeg);
  const drawing = useMemo(
    () => drawNightSide(view, { subsolarLongitudeEastDeg, subsolarLatitudeDeg }),
    [view, subsolarLongitudeEastDeg, subsolarLatitudeDeg],
  );
  return <Picture drawing={drawing} style={StyleSheet.absoluteFill} />;
}

/** The globe centred on the chosen longitude, under a night side that follows the real Sun. */
export function LitGlobe({ clock }: { clock: ChosenClock }): ReactElement {
  const { planet, longitudeEastDeg } = clock;
  const appearance = useSettings(appearanceOf);
  const view = useMemo(
    (): GlobeView => ({
      planet,
      appearance,
      detail: 'large',
      centreLongitudeEastDeg: longitudeEastDeg,
    }),
    [planet, appearance, longitudeEastDeg],
  );
  const globe = useMemo(() => drawGlobe(view), [view]);

  return (
    <>
      <View style={styles.globe}>
        <Picture drawing={globe} />
      </View>
      <NightSide clock={clock} view={view} />
    </>
  );
}

const styles = StyleSheet.create({
  // Phones cache each Svg. A hidden backface makes browsers cache the globe too, as its own layer.
  globe: { position: 'absolute', inset: 0, backfaceVisibility: 'hidden' },
});
