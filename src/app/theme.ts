import type { Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Palette } from '@/constants/colors';
import { FONT } from '@/constants/layout';

// Nunito is smaller for its size than the face that Material's scale was made for.
const SIZES: Record<string, { fontSize: number; lineHeight: number }> = {
  headlineSmall: { fontSize: 23, lineHeight: 28 },
  titleMedium: { fontSize: 16, lineHeight: 22 },
  labelMedium: { fontSize: 13, lineHeight: 18 },
  bodySmall: { fontSize: 13, lineHeight: 18 },
};

// Each weight is a family of its own; asking for a weight too would make phones fake or drop it.
const FONTS = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      ...SIZES[variant],
      fontFamily: /^(body|default)/.test(variant) ? FONT.regular : FONT.bold,
      fontWeight: 'normal',
      letterSpacing: variant === 'labelSmall' ? 0.3 : 0,
    },
  ]),
) as MD3Theme['fonts'];

/** Every role is set, so that none of Paper's lilac shows through. */
function colorRoles(own: Palette, inverse: Palette): MD3Theme['colors'] {
  return {
    primary: own.accent,
    onPrimary: own.onAccent,
    primaryContainer: own.selected,
    onPrimaryContainer: own.onSelected,
    secondary: own.accent,
    onSecondary: own.onAccent,
    secondaryContainer: own.selected,
    onSecondaryContainer: own.onSelected,
    tertiary: own.warning,
    onTertiary: own.onAccent,
    tertiaryContainer: own.warningContainer,
    onTertiaryContainer: own.onWarningContainer,
    error: own.error,
    onError: own.onAccent,
    errorContainer: own.errorContainer,
    onErrorContainer: own.onErrorContainer,
    background: own.background,
    onBackground: own.text,
    surface: own.background,
    onSurface: own.text,
    surfaceVariant: own.card,
    onSurfaceVariant: own.muted,
    surfaceDisabled: `${own.text}1F`,
    onSurfaceDisabled: `${own.text}61`,
    outline: own.outline,
    outlineVariant: own.rule,
    inverseSurface: inverse.card,
    inverseOnSurface: inverse.text,
    inversePrimary: inverse.accent,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: '#02050EB3',
    elevation: {
      level0: 'transparent',
      level1: own.card,
      level2: own.card,
      level3: own.card,
      level4: own.card,
      level5: own.card,
    },
  };
}

export function paperTheme(dark: boolean, isMotionReduced: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark,
    fonts: FONTS,
    colors: dark ? colorRoles(DARK_COLORS, LIGHT_COLORS) : colorRoles(LIGHT_COLORS, DARK_COLORS),
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

export function navigationTheme({ dark, colors }: MD3Theme): NavigationTheme {
  const regular = { fontFamily: FONT.regular, fontWeight: 'normal' } as const;
  const bold = { ...regular, fontFamily: FONT.bold };
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surfaceVariant,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: { regular, medium: bold, bold, heavy: bold },
  };
}
