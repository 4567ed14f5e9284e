/** The buttons under a customer's balance, and the sheets that they open. */
import { compact } from 'es-toolkit';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerProfile } from '@persiana/contracts/customers';
import { ActionMenu, IconAction, PillButton, Row, type MenuAction } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePermission } from '@/hooks/useWorkspace';
import { MergeCustomersSheet } from '../customers/MergeCustomersSheet';
import { AdjustmentSheet } from './AdjustmentSheet';
import { CollectionReceiptSheet } from './CollectionReceiptSheet';
import { CollectPaymentSheet } from './CollectPaymentSheet';

interface AccountActionsProps {
  customer: CustomerProfile;
  onEditDetails(): void;
  onEditTerms(): void;
}

export function AccountActions({ customer, onEditDetails, onEditTerms }: AccountActionsProps) {
  const { t } = useTranslation('customers');
  const canManage = usePermission('accounts.manage');
  const [sheet, setSheet] = useState<'payment' | 'adjustment' | 'merge' | null>(null);
  const [collectionId, setCollectionId] = useState<string | null>(null);
  const callCustomer = useAction(() => openURL(`tel:${customer.phone?.replace(/[^\d+]/g, '')}`));
  const closeSheet = () => setSheet(null);

  function showReceipt(id: string): void {
    closeSheet();
    setCollectionId(id);
  }

  const menuActions = compact<MenuAction | false>([
    { label: t('form.editTitle'), icon: 'create-outline', onPress: onEditDetails },
    canManage && { label: t('terms.edit'), icon: 'options-outline', onPress: onEditTerms },
    canManage && {
      label: t('adjustment.action'),
      icon: 'calculator-outline',
      onPress: () => setSheet('adjustment'),
    },
    canManage && {
      label: t('merge.action'),
      icon: 'git-merge-outline',
      onPress: () => setSheet('merge'),
    },
    customer.phone !== null && {
      label: t('profile.call'),
      icon: 'call-outline',
      onPress: callCustomer.run,
    },
  ]);
  return (
    <Row>
      <PillButton
        fill
        icon="cash-outline"
        label={t('collection.action')}
        onPress={() => setSheet('payment')}
      />
      <IconAction
        icon="document-text-outline"
        label={t('statement.title')}
        onPress={() => router.push(`/customers/statement?customerId=${customer.id}`)}
      />
      <ActionMenu label={t('profile.actions')} actions={menuActions} />
      {sheet === 'payment' && (
        <CollectPaymentSheet customer={customer} onCollected={showReceipt} onClose={closeSheet} />
      )}
      {sheet === 'adjustment' && <AdjustmentSheet customerId={customer.id} onClose={closeSheet} />}
      {sheet === 'merge' && <MergeCustomersSheet customer={customer} onClose={closeSheet} />}
      {collectionId ? (
        <CollectionReceiptSheet collectionId={collectionId} onClose={() => setCollectionId(null)} />
      ) : null}
    </Row>
  );
}
