import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fontFamily, palette } from '.';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.brand,
    primaryContainer: palette.tint,
    secondaryContainer: palette.tint,
    onSecondaryContainer: palette.deep,
    background: palette.card,
    surface: palette.card,
    surfaceVariant: palette.tint,
    onSurface: palette.ink,
    onSurfaceVariant: palette.muted,
    inverseSurface: palette.ink,
    outline: palette.outline,
    outlineVariant: palette.line,
    error: palette.bad,
    backdrop: palette.backdrop,
  },
};
