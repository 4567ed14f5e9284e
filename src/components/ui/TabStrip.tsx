/** Switches between the views of one screen. Chips are for filters and for form values. */
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useIsCompact } from '@/hooks/useIsCompact';
import { metrics, palette } from '@/theme';
import { AppText } from './AppText';
import type { Option } from './ChoiceChips';
import { HorizontalScroller } from './HorizontalScroller';

interface TabStripProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function TabStrip<Value>({ label, options, value, onChange }: TabStripProps<Value>) {
  const isCompact = useIsCompact();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <HorizontalScroller
      role="tablist"
      aria-label={label}
      gap={isCompact ? 'none' : 'md'}
      selectedIndex={selectedIndex}
      style={styles.strip}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText variant="strong" color={isSelected ? 'brand' : 'muted'}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomColor: palette.brandLine, borderBottomWidth: 1 },
  tab: {
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    paddingHorizontal: 9,
  },
  selected: { borderBottomColor: palette.brand },
});
