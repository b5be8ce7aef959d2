import type { ComponentProps, ReactElement } from 'react';
import { TextField } from './TextField';

export function LongitudeField(props: Partial<ComponentProps<typeof TextField>>): ReactElement {
  return (
    <TextField
      label="Longitude"
      testID="longitude-input"
      // Number pads can lack a minus and have no W. Android falls back to its full keyboard.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
