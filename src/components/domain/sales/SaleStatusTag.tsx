import { useTranslation } from 'react-i18next';
import type { SaleHeader, SaleSummary } from '@persiana/contracts/sales';
import { StatusTag } from '@/components/ui';

interface SaleStatusTagProps {
  sale: SaleHeader;
  methods: SaleSummary['methods'];
}

export function SaleStatusTag({ sale, methods }: SaleStatusTagProps) {
  const { t } = useTranslation('sales');
  if (sale.status === 'cancelled') {
    return <StatusTag tone="bad" icon="close-circle" label={t('status.cancelled')} />;
  }
  if (sale.isHeld) return <StatusTag tone="caution" label={t('status.held')} />;
  if (sale.refundedTotal > 0) {
    return <StatusTag tone="info" icon="arrow-undo" label={t('status.refunded')} />;
  }
  if (methods.includes('account')) {
    return <StatusTag tone="info" icon="wallet" label={t('status.onAccount')} />;
  }
  return <StatusTag tone="good" label={t('status.paid')} />;
}
