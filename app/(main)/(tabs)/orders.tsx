import { useTranslation } from 'react-i18next';
import { MessageView, Page } from '@/components/ui';

export default function OrdersScreen() {
  const { t } = useTranslation('orders');
  return (
    <Page title={t('title')} permission="orders.manage">
      <MessageView icon="file-tray-outline" title={t('empty.title')} body={t('empty.body')} />
    </Page>
  );
}
