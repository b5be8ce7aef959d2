import Slider from '@react-native-community/slider';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import { useTravelTo } from '@/contexts/timeTravel';
import { formatZonedInstant } from '@/format/timeTravel';
import {
  computeScrubbedUtcMs,
  computeScrubberValue,
  MAX_SCRUBBER_VALUE,
  type TimeCycle,
} from '@/models/timeCycle';
import { bindKeys } from '../controls/keys';
import { MutedText } from '../controls/MutedText';

const ARROW_KEY_STEP = 15;

const Captions = memo(function Captions({ captions }: Pick<TimeCycle, 'captions'>): ReactElement {
  return (
    <View aria-hidden style={styles.captions}>
      {captions.map((caption, index) => (
        <MutedText
          key={index}
          variant="bodySmall"
          maxFontSizeMultiplier={1.3}
          style={styles.caption}
        >
          {caption}
        </MutedText>
      ))}
    </View>
  );
});

export function Scrubber({ cycle }: { cycle: TimeCycle }): ReactElement {
  const { colors } = useTheme();
  const clock24 = useSettings((settings) => settings.clock24);
  const utcMs = useTickUtcMs();
  const travelTo = useTravelTo();
  const value = computeScrubberValue(cycle, utcMs);
  const valueText = formatZonedInstant(utcMs, clock24);
  const setValue = (newValue: number): void =>
    travelTo(computeScrubbedUtcMs(cycle, utcMs, newValue));

  return (
    <View>
      <Slider
        testID="time-scrubber"
        // The native slider reads the `accessibility*` props, and the web slider the `aria-*` ones.
        accessibilityLabel={cycle.label}
        accessibilityValue={{ text: valueText }}
        aria-valuemax={MAX_SCRUBBER_VALUE}
        aria-valuenow={value}
        aria-valuetext={valueText}
        tabIndex={0}
        {...bindKeys({
          ArrowLeft: () => setValue(value - ARROW_KEY_STEP),
          ArrowRight: () => setValue(value + ARROW_KEY_STEP),
          Home: () => setValue(0),
          End: () => setValue(MAX_SCRUBBER_VALUE),
        })}
        maximumValue={MAX_SCRUBBER_VALUE}
        step={1}
        tapToSeek
        value={value}
        onValueChange={setValue}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Captions captions={cycle.captions} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_PT },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACE.gap,
    pointerEvents: 'none',
  },
  caption: { fontSize: 12, lineHeight: 16 },
});
