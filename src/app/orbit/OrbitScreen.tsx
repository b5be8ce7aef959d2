import { useState, type ReactElement } from 'react';
import { planetName } from '@/astronomy';
import { RoundButton } from '@/components/controls/RoundButton';
import { AccuracyBanner } from '@/components/layouts/AccuracyBanner';
import { FrozenWhenHidden } from '@/components/layouts/FrozenWhenHidden';
import { SkyPage } from '@/components/layouts/SkyPage';
import { ExplanationDialog } from '@/components/modals/ExplanationDialog';
import { AlignmentList } from '@/components/orbit/AlignmentList';
import { DistanceCard } from '@/components/orbit/DistanceCard';
import { InterferenceBanner } from '@/components/orbit/InterferenceBanner';
import { OrbitFacts } from '@/components/orbit/OrbitFacts';
import { OrbitSky } from '@/components/orbit/OrbitSky';
import { TimeTravelButton } from '@/components/timeTravel/TimeTravelButton';
import { TimeTravelPanel } from '@/components/timeTravel/TimeTravelPanel';
import { ViewTicker } from '@/contexts/screenTickers';
import { ORBIT_EXPLANATION } from '@/format/orbit';
import { usePlanetParam } from '@/hooks/usePlanetParam';
import { useSelectedPlanet } from '@/hooks/useSelectedPlanet';
import { createOrbitCycle } from '@/models/timeCycle';

export function OrbitScreen(): ReactElement {
  usePlanetParam();
  const [planet] = useSelectedPlanet();
  const [isExplaining, setIsExplaining] = useState(false);

  return (
    <ViewTicker>
      <FrozenWhenHidden>
        <SkyPage
          title={planetName(planet)}
          actions={
            <>
              <TimeTravelButton />
              <RoundButton
                icon="information-outline"
                label="About this diagram"
                tone="onDark"
                onPress={() => setIsExplaining(true)}
              />
            </>
          }
          sky={<OrbitSky planet={planet} />}
          footer={<TimeTravelPanel cycle={createOrbitCycle(planet)} />}
        >
          <AccuracyBanner />
          <DistanceCard planet={planet} />
          <InterferenceBanner planet={planet} />
          <AlignmentList planet={planet} />
          <OrbitFacts planet={planet} />
        </SkyPage>
      </FrozenWhenHidden>
      {isExplaining && (
        <ExplanationDialog {...ORBIT_EXPLANATION} onClose={() => setIsExplaining(false)} />
      )}
    </ViewTicker>
  );
}
