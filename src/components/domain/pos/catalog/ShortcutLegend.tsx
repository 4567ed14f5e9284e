import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Row } from '@/components/ui';
import { useHasKeyboard } from '@/hooks/useHasKeyboard';
import { space } from '@/theme';
import { KeyCap } from '../KeyCap';

const SHORTCUTS = [
  { key: 'F2', action: 'search' },
  { key: '↑ ↓', action: 'choose' },
  { key: '+ −', action: 'quantity' },
  { key: 'Supr', action: 'remove' },
  { key: '3*', action: 'multiply' },
] as const;

export function ShortcutLegend() {
  const { t } = useTranslation('pos');
  if (!useHasKeyboard()) return null;
  return (
    <Row wrap gap="md" style={styles.legend}>
      {SHORTCUTS.map(({ key, action }) => (
        <Row key={key} gap="xs">
          <KeyCap label={key} />
          <AppText variant="caption">{t(`shortcuts.${action}`)}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: space.xs } });
