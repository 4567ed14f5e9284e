/** A labelled text input. Forms use it through the fields in `components/forms`. */
import type { Ref } from 'react';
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
  isNumeric?: boolean;
}

export function TextBox(props: TextBoxProps) {
  const { label, hidesLabel, isOptional, hint, error, prefix, suffix, isNumeric, ref, ...input } =
    props;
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
          outlineStyle={styles.outline}
          style={input.multiline ? styles.multiline : styles.singleLine}
          contentStyle={[
            isNumeric && styles.numeric,
            { paddingLeft: prefix ? space.xxl : space.lg, paddingRight: suffix ? 38 : space.md },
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
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  outline: { borderRadius: radius.control },
  singleLine: { height: metrics.controlHeight },
  multiline: { minHeight: 2 * metrics.controlHeight },
  numeric: { fontFamily: fontFamily.mono },

  affix: { pointerEvents: 'none', position: 'absolute' },
  prefix: { left: 14 },
  suffix: { right: space.md },
});
