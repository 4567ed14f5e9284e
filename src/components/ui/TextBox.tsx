/** A labelled text input. Forms use it through the fields in `components/forms`. */
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { fontFamily, metrics, palette, radius, space } from '@/theme';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextBoxProps
  extends FieldFrameProps, Omit<TextInputProps, 'label' | 'error' | 'ref' | 'theme'> {
  ref?: Ref<NativeTextInput>;
  /** A symbol before the text, such as "$". */
  prefix?: string;
  /** A unit after the text, such as "kg". */
  suffix?: string;
  /** A button inside the right end of the input. */
  accessory?: ReactNode;
  isNumeric?: boolean;
}

export function TextBox({ prefix, suffix, accessory, isNumeric, ref, ...props }: TextBoxProps) {
  const { label, hidesLabel, isOptional, hint, error, ...input } = props;
  return (
    <FieldFrame {...{ label, hidesLabel, isOptional, hint, error }}>
      <View style={styles.frame}>
        <TextInput
          ref={ref as TextInputProps['ref']}
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={metrics.maxFontScale}
          // iOS moves a multiline input clear of the keyboard only if it has no scrolling of its own.
          scrollEnabled={!input.multiline}
          outlineStyle={styles.outline}
          style={input.multiline ? styles.multiline : styles.singleLine}
          contentStyle={[
            isNumeric && styles.numeric,
            {
              paddingLeft: prefix ? space.xxl : 14,
              paddingRight: suffix || accessory ? 38 : space.md,
            },
          ]}
          {...input}
        />
        {prefix ? (
          <AppText color="muted" style={[styles.affix, styles.prefix]}>
            {prefix}
          </AppText>
        ) : null}
        {suffix ? (
          <AppText color="muted" style={[styles.affix, styles.suffix]}>
            {suffix}
          </AppText>
        ) : null}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  outline: { borderRadius: radius.control },
  singleLine: { height: metrics.controlHeight },
  multiline: { minHeight: 2 * metrics.controlHeight },
  numeric: { fontFamily: fontFamily.mono, letterSpacing: -0.5 },
  accessory: { position: 'absolute', right: 0 },
  affix: { pointerEvents: 'none', position: 'absolute' },
  prefix: { left: 14 },
  suffix: { right: space.md },
});
