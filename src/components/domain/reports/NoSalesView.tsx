import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/ui';

export function NoSalesView() {
  const { t } = useTranslation('reports');
  return (
    <MessageView icon="bar-chart-outline" title={t('noSales.title')} body={t('noSales.body')} />
  );
}
