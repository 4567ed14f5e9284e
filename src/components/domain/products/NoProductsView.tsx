import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MessageView, PillButton } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';

export function NoProductsView() {
  const { t } = useTranslation('products');
  const canEdit = usePermission('products.edit');
  return (
    <MessageView
      icon="pricetags-outline"
      title={t('empty.title')}
      body={t(canEdit ? 'empty.body' : 'empty.readOnlyBody')}
    >
      {canEdit && (
        <>
          <PillButton icon="add" label={t('add')} onPress={() => router.push('/products/new')} />
          <PillButton
            variant="secondary"
            icon="document-attach-outline"
            label={t('import')}
            onPress={() => router.push('/products/import')}
          />
        </>
      )}
    </MessageView>
  );
}
