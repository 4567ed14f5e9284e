/** Opens the browser's calendar, through a transparent date input over the icon. */
import type { CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { metrics } from '@/theme';
import type { CalendarButtonProps } from './CalendarButton';
import { Icon } from './Icon';
import { Stack } from './layout';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  cursor: 'pointer',
  height: '100%',
  opacity: 0,
  position: 'absolute',
  width: '100%',
};

export function CalendarButton({ value, onChange }: CalendarButtonProps) {
  const { t } = useTranslation();
  return (
    <Stack align="center" justify="center" style={styles.button}>
      <Icon name="calendar-outline" size={22} color="deep" />
      <input
        type="date"
        aria-label={t('calendar')}
        // With a keyboard, the date is typed in the field beside it.
        tabIndex={-1}
        value={value ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => onChange(currentTarget.value || null)}
        style={INPUT_STYLE}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { height: metrics.touchTarget, width: metrics.touchTarget },
});
