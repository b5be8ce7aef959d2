import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { planetName } from '@/astronomy';
import { ClockSky } from '@/components/clock/ClockSky';
import { LongitudeControl } from '@/components/clock/LongitudeControl';
import { MeanTime } from '@/components/clock/MeanTime';
import { Readings } from '@/components/clock/Readings';
import { RoundButton } from '@/components/controls/RoundButton';
import { HourModeControl } from '@/components/forms/HourModeControl';
import { AccuracyBanner } from '@/components/layouts/AccuracyBanner';
import { FrozenWhenHidden } from '@/components/layouts/FrozenWhenHidden';
import { SkyPage } from '@/components/layouts/SkyPage';
import { MissionsRow } from '@/components/missions/MissionsRow';
import { ExplanationDialog } from '@/components/modals/ExplanationDialog';
import { TimeTravelButton } from '@/components/timeTravel/TimeTravelButton';
import { TimeTravelPanel } from '@/components/timeTravel/TimeTravelPanel';
import { ViewTicker } from '@/contexts/screenTickers';
import { useChangeSettings } from '@/contexts/settings';
import { explainMeanTime } from '@/format/explanations';
import { useChosenClock, useMsUntilFaceSecond } from '@/hooks/useClock';
import { useClockSkyLayout } from '@/hooks/useClockSkyLayout';
import { useHasPainted } from '@/hooks/useHasPainted';
import { usePlanetParam } from '@/hooks/usePlanetParam';
import type { HourMode } from '@/models/hourMode';
import { createDayCycle } from '@/models/timeCycle';
import type { ScreenProps } from '../routes';

export function ClockScreen({ navigation }: ScreenProps<'Clock'>): ReactElement {
  usePlanetParam();
  const clock = useChosenClock();
  const msUntilChange = useMsUntilFaceSecond(clock);
  const hasPainted = useHasPainted();
  const skyHeightPt = useClockSkyLayout().heightPt;
  const changeSettings = useChangeSettings();
  const [isExplaining, setIsExplaining] = useState(false);
  const setHourMode = (hourMode: HourMode): void => changeSettings({ hourMode });

  return (
    <ViewTicker msUntilChange={msUntilChange}>
      <FrozenWhenHidden>
        <SkyPage
          title={planetName(clock.planet)}
          actions={
            <>
              <TimeTravelButton />
              <RoundButton
                icon="information-outline"
                label="About this clock"
                tone="onDark"
                onPress={() => setIsExplaining(true)}
              />
            </>
          }
          sky={hasPainted ? <ClockSky clock={clock} /> : <View style={{ height: skyHeightPt }} />}
          footer={hasPainted && <TimeTravelPanel cycle={createDayCycle(clock)} />}
        >
          <AccuracyBanner />
          <MeanTime
            clock={clock}
            onPress={() =>
              setHourMode(clock.hourMode === 'stretched' ? 'earthSecond' : 'stretched')
            }
          />
          {hasPainted && (
            <>
              <Readings clock={clock} />
              <HourModeControl value={clock.hourMode} onChange={setHourMode} />
              <LongitudeControl key={clock.planet} planet={clock.planet} />
              <MissionsRow onPress={() => navigation.navigate('Missions')} />
            </>
          )}
        </SkyPage>
      </FrozenWhenHidden>
      {isExplaining && (
        <ExplanationDialog
          {...explainMeanTime(clock.planet)}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </ViewTicker>
  );
}
