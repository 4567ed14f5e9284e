import { useTranslation } from 'react-i18next';
import type { SaleHeader } from '@persiana/contracts/sales';
import { StatusTag } from '@/components/ui';

export function SaleStatusTag({ sale }: { sale: SaleHeader }) {
  const { t } = useTranslation('sales');
  if (sale.status === 'cancelled') {
    return <StatusTag tone="bad" icon="close-circle" label={t('status.cancelled')} />;
  }
  if (sale.isHeld) return <StatusTag tone="caution" label={t('status.held')} />;
  if (sale.refundedTotal > 0) {
    return <StatusTag tone="info" icon="arrow-undo" label={t('status.refunded')} />;
  }
  return <StatusTag tone="good" label={t('status.paid')} />;
}
