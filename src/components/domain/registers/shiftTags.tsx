import { useTranslation } from 'react-i18next';
import type { Centavos } from '@persiana/domain/numbers/money';
import { formatDifference } from '@persiana/domain/registers/reconciliation';
import { SHIFT_STATUS_LABELS, type ShiftStatus } from '@persiana/domain/registers/shiftStatus';
import { DetailRow, StatusTag } from '@/components/ui';

const STATUS_STYLES = {
  open: { tone: 'info', icon: 'lock-open' },
  closed: { tone: 'caution', icon: 'time' },
  approved: { tone: 'good', icon: 'checkmark-circle' },
} as const;

export function ShiftStatusTag({ status }: { status: ShiftStatus }) {
  return <StatusTag {...STATUS_STYLES[status]} label={SHIFT_STATUS_LABELS[status]} />;
}

export function DifferenceRow({ difference }: { difference: Centavos }) {
  const { t } = useTranslation('registers');
  return (
    <DetailRow
      label={t('difference')}
      variant="amount"
      color={difference < 0 ? 'bad' : 'caution'}
      value={
        difference === 0 ? (
          <StatusTag tone="good" label={t('balanced')} />
        ) : (
          formatDifference(difference)
        )
      }
    />
  );
}
