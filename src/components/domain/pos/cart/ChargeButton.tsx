import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { SHEET_KEYS, type CartProps } from '../counterProps';

export function ChargeButton({ sale, onOpenSheet, fill }: CartProps & { fill?: boolean }) {
  const { t } = useTranslation('pos');
  const getShortcutLabel = useShortcutLabel();
  return (
    <PillButton
      fill={fill}
      label={t('charge')}
      shortcut={getShortcutLabel(SHEET_KEYS.payment)}
      disabled={sale.priced.lines.length === 0}
      onPress={() => onOpenSheet('payment')}
    />
  );
}
