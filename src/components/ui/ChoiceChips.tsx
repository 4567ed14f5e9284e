/** Pills for picking among a few options: filters, segments and short enumerations. */
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useIsWide } from '@/hooks/useIsWide';
import { metrics, palette, radius, space } from '@/theme';
import { AppText } from './AppText';
import { HorizontalScroller } from './HorizontalScroller';
import { Row } from './layout';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ToggleChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function ToggleChip({ label, isSelected, onPress, role = 'checkbox' }: ToggleChipProps) {
  return (
    <TouchableRipple
      role={role}
      aria-checked={isSelected}
      borderless
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'onBrand' : 'deep'} numberOfLines={2}>
        {label}
      </AppText>
    </TouchableRipple>
  );
}

interface ChoiceChipsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** On a phone, keeps the chips on one line that scrolls sideways. */
  scrolls?: boolean;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceChipsProps<Value>) {
  const isWide = useIsWide();
  const chips = options.map((option) => (
    <ToggleChip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  const selectedIndex = options.findIndex((option) => option.value === value);
  return scrolls && !isWide ? (
    <HorizontalScroller role="radiogroup" aria-label={label} gap="sm" selectedIndex={selectedIndex}>
      {chips}
    </HorizontalScroller>
  ) : (
    <Row wrap role="radiogroup" aria-label={label}>
      {chips}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.brandLine,
    borderRadius: radius.pill,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: 280,
    minHeight: metrics.touchTarget,
    minWidth: 60,
    paddingHorizontal: space.md,
  },
  selected: { backgroundColor: palette.deep, borderColor: palette.deep },
});
