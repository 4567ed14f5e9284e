/** All text goes through here, so that it takes its font and colour from the theme. */
import { Text, type TextProps, type TextStyle } from 'react-native';
import { metrics, palette, textStyles, type ColorName, type TextVariant } from '@/theme';
import { preventNumberBreaks } from './preventNumberBreaks';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Wraps inside a `Row`. A browser does so by default, but on a phone the text would overflow. */
  shrinks?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  align,
  shrinks,
  style,
  children,
  ...props
}: AppTextProps) {
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'muted' : 'ink';
  return (
    <Text
      maxFontSizeMultiplier={metrics.maxFontScale}
      style={[
        textStyles[variant],
        { color: palette[color ?? defaultColor], textAlign: align },
        shrinks && { flexShrink: 1 },
        style,
      ]}
      {...props}
    >
      {preventNumberBreaks(children)}
    </Text>
  );
}
