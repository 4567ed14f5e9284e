import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ordersApi } from '@persiana/contracts/orders';
import { EmailField, FormPage, TextField } from '@/components/forms';
import { Columns, Panel } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function PasteMessageScreen() {
  const { t } = useTranslation('orders');
  const { branch } = useWorkspace();
  const form = useApiForm(ordersApi.pasteOrderMessage, {
    defaultValues: { branchId: branch.id, contact: {} },
    onSuccess: ({ orderId }) => router.replace(`/orders/${orderId}/lines`),
  });
  return (
    <FormPage
      form={form}
      title={t('paste.title')}
      subtitle={branch.name}
      parent="/orders"
      permission="orders.manage"
      submitLabel={t('paste.submit')}
    >
      <Panel>
        <TextField
          form={form}
          name="text"
          label={t('paste.text')}
          placeholder={t('paste.placeholder')}
          hint={t('paste.hint')}
          multiline
          numberOfLines={5}
        />
      </Panel>
      <Panel>
        <TextField form={form} name="contact.name" label={t('paste.name')} autoCapitalize="words" />
        <Columns>
          <TextField
            form={form}
            name="contact.phone"
            label={t('paste.phone')}
            inputMode="tel"
            isOptional
          />
          <EmailField form={form} name="contact.email" label={t('paste.email')} isOptional />
        </Columns>
      </Panel>
    </FormPage>
  );
}
