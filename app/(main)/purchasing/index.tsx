import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptList } from '@/components/domain/purchasing/ReceiptList';
import { RestockView } from '@/components/domain/purchasing/RestockView';
import { SupplierList } from '@/components/domain/purchasing/SupplierList';
import { SupplierSheet } from '@/components/domain/purchasing/SupplierSheet';
import { Page, TabStrip, type MenuAction } from '@/components/ui';

const TABS = ['restock', 'receipts', 'suppliers'] as const;

export default function PurchasingScreen() {
  const { t } = useTranslation('purchasing');
  const { tab = 'restock' } = useLocalSearchParams<{ tab?: string }>();
  const [isAddingSupplier, setIsAddingSupplier] = useState(false);
  const receiveAction: MenuAction = {
    label: t('receive'),
    icon: 'add',
    onPress: () => router.push('/purchasing/receive'),
  };
  const addSupplierAction: MenuAction = {
    label: t('suppliers.add'),
    icon: 'person-add-outline',
    onPress: () => setIsAddingSupplier(true),
  };
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="stock.manage"
      scrolls={tab === 'restock'}
      actions={[tab === 'suppliers' ? addSupplierAction : receiveAction]}
    >
      <TabStrip
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'restock' && <RestockView />}
      {tab === 'receipts' && <ReceiptList addAction={receiveAction} />}
      {tab === 'suppliers' && <SupplierList addAction={addSupplierAction} />}
      {isAddingSupplier && <SupplierSheet onClose={() => setIsAddingSupplier(false)} />}
    </Page>
  );
}
