/** Switches between the views of one screen, where chips are already used for its filters. */
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { metrics, palette, space } from '@/theme';
import { AppText } from './AppText';
import type { Option } from './ChoiceChips';
import { Row } from './layout';

interface TabStripProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function TabStrip<Value>({ label, options, value, onChange }: TabStripProps<Value>) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="tablist" aria-label={label} gap="none">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <TouchableRipple
              key={option.label}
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
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomColor: palette.brandLine, borderBottomWidth: 1, flexGrow: 0, flexShrink: 0 },
  tab: {
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    paddingHorizontal: space.md,
  },
  selected: { borderBottomColor: palette.brand },
});
