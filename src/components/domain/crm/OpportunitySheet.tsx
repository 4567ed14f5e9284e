/** Adds an opportunity, or edits the one given. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crmApi, opportunityFieldsSchema, type OpportunityDetail } from '@persiana/contracts/crm';
import { FormSheet, MoneyField, TextField } from '@/components/forms';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CustomerField } from '../customers/CustomerField';
import { AssigneeField } from './AssigneeField';

interface OpportunitySheetProps {
  opportunity?: OpportunityDetail;
  /** Fixes the customer of a new opportunity. */
  customerId?: string;
  onClose(): void;
}

export function OpportunitySheet({ opportunity, customerId, onClose }: OpportunitySheetProps) {
  const { t } = useTranslation('crm');
  const { user } = useWorkspace();
  const createOpportunity = useSendCommand(crmApi.createOpportunity);
  const updateOpportunity = useSendCommand(crmApi.updateOpportunity);
  const [original] = useState(opportunity);
  const form = useSchemaForm(opportunityFieldsSchema, {
    defaultValues: original ?? { customerId, ownerId: user.id },
    async onSubmit(fields) {
      if (original)
        await updateOpportunity({
          ...fields,
          opportunityId: original.id,
          version: original.version,
        });
      else await createOpportunity(fields);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(original ? 'opportunity.edit' : 'opportunity.add')}
      submitLabel={t('opportunity.submit')}
      onClose={onClose}
    >
      {!customerId && (
        <CustomerField form={form} name="customerId" initialName={original?.customerName} />
      )}
      <TextField form={form} name="title" label={t('opportunity.name')} />
      <MoneyField form={form} name="value" label={t('opportunity.value')} isOptional />
      <AssigneeField form={form} name="ownerId" />
      <TextField form={form} name="notes" label={t('opportunity.notes')} isOptional multiline />
    </FormSheet>
  );
}
