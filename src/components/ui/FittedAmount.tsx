/**
 * An amount that shrinks to its container, because a number must not wrap. `adjustsFontSizeToFit`
 * does nothing in a browser, and the width of monospaced text is known without measuring it.
 */
import { useState } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { textStyles, type ColorName } from '@/theme';
import { AppText } from './AppText';

/** The width of a Space Mono character as a fraction of the font size, rounded up. */
const CHARACTER_WIDTH_RATIO = 0.63;

interface FittedAmountProps {
  value: string;
  variant: 'number' | 'amount' | 'figure' | 'hero';
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** A shorter value is sized as if it had this length, so that neighbouring amounts match. */
  minLength?: number;
}

export function FittedAmount({ value, minLength = 1, ...text }: FittedAmountProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const fontScale = useFontScale();
  const { fontSize, letterSpacing } = textStyles[text.variant];
  const characterWidth = (fontSize * CHARACTER_WIDTH_RATIO + letterSpacing) * fontScale;
  const naturalWidth = Math.max(value.length, minLength) * characterWidth;
  const scale = availableWidth > 0 ? Math.min(1, availableWidth / naturalWidth) : 1;
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <AppText
        {...text}
        style={{ fontSize: Math.floor(fontSize * scale), letterSpacing: letterSpacing * scale }}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
