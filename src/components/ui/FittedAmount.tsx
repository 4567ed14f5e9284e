/**
 * An amount that shrinks to its container, because a number must not wrap. `adjustsFontSizeToFit`
 * does nothing in a browser, and the width of monospaced text is known without measuring it.
 */
import { useState } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { metrics, textStyles, type ColorName } from '@/theme';
import { AppText } from './AppText';

/** The width of a Space Mono character as a fraction of the font size, rounded up. */
const CHARACTER_WIDTH_RATIO = 0.63;

type AmountVariant = 'number' | 'amount' | 'figure' | 'hero';

interface FittedAmountProps {
  value: string;
  variant: AmountVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** A shorter value is sized as if it had this length, so that neighbouring amounts match. */
  minLength?: number;
}

function getNaturalWidth(variant: AmountVariant, length: number): number {
  const { fontSize, letterSpacing } = textStyles[variant];
  return length * (fontSize * CHARACTER_WIDTH_RATIO + letterSpacing);
}

/** The width at which `length` characters still have the smallest font size that the app uses. */
export function getLegibleAmountWidth(variant: AmountVariant, length: number): number {
  const scale = metrics.minFontSize / textStyles[variant].fontSize;
  // The extra pixel covers the rounding of a measured width.
  return Math.ceil(getNaturalWidth(variant, length) * scale) + 1;
}

export function FittedAmount({ value, minLength = 1, ...text }: FittedAmountProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const fontScale = useFontScale();
  const { fontSize, letterSpacing } = textStyles[text.variant];
  const naturalWidth = getNaturalWidth(text.variant, Math.max(value.length, minLength)) * fontScale;
  const scale = availableWidth > 0 ? Math.min(1, availableWidth / naturalWidth) : 1;
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <AppText
        {...text}
        // Until it is measured, a long amount would wrap and make its row jump.
        numberOfLines={availableWidth > 0 ? undefined : 1}
        style={{ fontSize: Math.floor(fontSize * scale), letterSpacing: letterSpacing * scale }}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
