import { useTranslation } from 'react-i18next';
import { countDaysToExpiry, EXPIRY_WARNING_DAYS } from '@persiana/domain/stock/expiry';
import { getBusinessDate, type IsoDate } from '@persiana/domain/time';
import { StatusTag } from '@/components/ui';

/** Shows nothing while the date is beyond the warning period. */
export function ExpiryTag({ expiry }: { expiry: IsoDate }) {
  const { t } = useTranslation('stock');
  const dayCount = countDaysToExpiry(expiry, getBusinessDate());
  if (dayCount > EXPIRY_WARNING_DAYS) return null;
  if (dayCount < 0) return <StatusTag tone="bad" label={t('expiry.expired')} />;
  const label = dayCount === 0 ? t('expiry.today') : t('expiry.inDays', { count: dayCount });
  return <StatusTag tone="caution" icon="time" label={label} />;
}
