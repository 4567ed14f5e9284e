/** The pill-shaped search input above a list. */
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fontFamily, metrics, palette, radius, space } from '@/theme';
import { Icon } from './Icon';
import { IconAction } from './IconAction';

const MAX_SEARCH_LENGTH = 200;

interface SearchBoxProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function SearchBox({ label, ...input }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={metrics.maxFontScale}
        style={[styles.input, input.value !== '' && styles.clearable]}
        {...input}
      />
      <View style={styles.icon}>
        <Icon name="search" color="muted" />
      </View>
      {input.value !== '' && (
        <View style={styles.clear}>
          <IconAction
            variant="plain"
            icon="close"
            label={t('clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: {
    backgroundColor: palette.card,
    borderColor: palette.brandLine,
    borderRadius: radius.pill,
    borderWidth: 1,
    color: palette.ink,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    minHeight: metrics.controlHeight,
    outlineColor: palette.brand,
    paddingLeft: 40,
    paddingRight: space.sm,
  },
  clearable: { paddingRight: metrics.touchTarget },
  icon: { left: 14, pointerEvents: 'none', position: 'absolute' },
  clear: { position: 'absolute', right: 2 },
});
