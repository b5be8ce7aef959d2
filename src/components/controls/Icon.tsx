import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import glyphs from '../../../assets/fonts/icons.json';
import iconFont from '../../../assets/fonts/icons.ttf';

const Glyph = createIconSet(glyphs, 'othernoon-icons', iconFont);

export const ICON_FONT = Glyph.font;

/** Only the icons that scripts/buildIconFont.ts keeps. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

export function Icon({ name, color, size = 24 }: Props): ReactElement {
  return <Glyph name={name} color={color} size={size} aria-hidden />;
}
