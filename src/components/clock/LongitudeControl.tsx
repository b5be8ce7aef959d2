import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { planetName, type PlanetId } from '@/astronomy';
import { SPACE } from '@/constants/layout';
import { formatLongitude } from '@/format/longitude';
import { useLongitudeEntry } from '@/hooks/useLongitudeEntry';
import { PLACES } from '@/models/places';
import { ActionButton } from '../controls/ActionButton';
import { RoundButton } from '../controls/RoundButton';
import { StepButton } from '../controls/StepButton';
import { LongitudeField } from '../forms/LongitudeField';
import { RadioCards } from '../forms/RadioCards';
import { Dialog } from '../modals/Dialog';

export function LongitudeControl({ planet }: { planet: PlanetId }): ReactElement {
  const entry = useLongitudeEntry(planet);
  const [isPickingPlace, setIsPickingPlace] = useState(false);
  const closePlaces = (): void => setIsPickingPlace(false);
  const suggestionDeg = entry.problem?.suggestion;

  return (
    <>
      <LongitudeField
        value={entry.text}
        error={entry.problem?.message}
        onChangeText={entry.type}
        onSubmitEditing={entry.commit}
        onBlur={entry.commit}
        returnKeyType="done"
        style={styles.field}
        before={<StepButton icon="minus" label="One degree west" onStep={() => entry.step(-1)} />}
        after={
          <>
            <StepButton icon="plus" label="One degree east" onStep={() => entry.step(1)} />
            <RoundButton
              icon="map-marker-outline"
              label="Choose a place"
              onPress={() => setIsPickingPlace(true)}
            />
          </>
        }
      />
      {suggestionDeg !== undefined && (
        <ActionButton
          tone="outlined"
          label={`Use ${formatLongitude(suggestionDeg, 6)}`}
          onPress={() => entry.choose(suggestionDeg)}
        />
      )}
      {isPickingPlace && (
        <Dialog
          title={`Places on ${planetName(planet)}`}
          onDismiss={closePlaces}
          buttons={[{ label: 'Cancel', tone: 'outlined', onPress: closePlaces }]}
        >
          <RadioCards
            label="Place"
            value={entry.longitudeEastDeg}
            options={PLACES[planet].map(({ name, about, longitudeEastDeg }) => ({
              value: longitudeEastDeg,
              label: name,
              description: `${formatLongitude(longitudeEastDeg)} · ${about}`,
            }))}
            onChange={(longitudeEastDeg) => {
              entry.choose(longitudeEastDeg);
              closePlaces();
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The raised label already separates the field from the control above it.
  field: { marginTop: -SPACE.tight },
});
