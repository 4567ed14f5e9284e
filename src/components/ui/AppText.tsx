/** All text goes through here, so that it takes its font and colour from the theme. */
import { Text, type TextProps, type TextStyle } from 'react-native';
import { metrics, palette, textStyles, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color, align, style, ...props }: AppTextProps) {
  const defaultColor = variant === 'caption' || variant === 'overline' ? 'muted' : 'ink';
  return (
    <Text
      maxFontSizeMultiplier={metrics.maxFontScale}
      style={[
        textStyles[variant],
        { color: palette[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
