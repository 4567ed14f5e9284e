import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { financeApi } from '@persiana/contracts/finance';
import { registersApi } from '@persiana/contracts/registers';
import { hasPermission } from '@persiana/domain/access/permissions';
import {
  CATEGORIES_BY_KIND,
  ENTRY_CATEGORY_LABELS,
  ENTRY_KIND_LABELS,
  ENTRY_KINDS,
  ENTRY_METHODS,
} from '@persiana/domain/finance/entries';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { getBusinessDate } from '@persiana/domain/time';
import {
  ChoiceField,
  DateField,
  FormSheet,
  MoneyField,
  SelectField,
  TextField,
} from '@/components/forms';
import { Columns } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';

interface NewEntrySheetProps {
  initialBranchId?: string;
  onClose(): void;
}

export function NewEntrySheet({ initialBranchId, onClose }: NewEntrySheetProps) {
  const { t } = useTranslation(['finance', 'common']);
  const workspace = useWorkspace();
  const branches = workspace.activeBranches.filter(({ role }) =>
    hasPermission(role, 'finance.manage'),
  );
  const form = useApiForm(financeApi.createEntry, {
    defaultValues: {
      branchId: (branches.find(({ id }) => id === initialBranchId) ?? workspace.branch).id,
      kind: 'expense',
      method: 'cash',
      date: getBusinessDate(),
      registerId: null,
    },
    onSuccess() {
      showToast(t('entries.saved'));
      onClose();
    },
  });
  const { control, resetField } = form;
  const [kind, method, branchId] = useWatch({ control, name: ['kind', 'method', 'branchId'] });
  const { data: registers = [] } = usePagedQuery(registersApi.listRegisters, {
    branchId,
    status: 'open',
  });

  // A category belongs to one kind, and a register to one branch and to cash.
  useEffect(() => resetField('category'), [kind, resetField]);
  useEffect(() => resetField('registerId'), [branchId, method, resetField]);

  return (
    <FormSheet
      form={form}
      title={t('entries.add')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t('entries.kind')}
        options={ENTRY_KINDS.map((value) => ({ value, label: ENTRY_KIND_LABELS[value] }))}
      />
      <Columns minWidth={140}>
        <MoneyField form={form} name="amount" label={t('entries.amount')} />
        <DateField form={form} name="date" label={t('entries.date')} />
      </Columns>
      <SelectField
        form={form}
        name="category"
        label={t('entries.category')}
        options={CATEGORIES_BY_KIND[kind].map((value) => ({
          value,
          label: ENTRY_CATEGORY_LABELS[value],
        }))}
      />
      <TextField form={form} name="note" label={t('entries.note')} isOptional />
      {branches.length > 1 && (
        <ChoiceField
          form={form}
          name="branchId"
          label={t('common:branch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <ChoiceField
        form={form}
        name="method"
        label={t('entries.method')}
        options={ENTRY_METHODS.map((value) => ({ value, label: PAYMENT_LABELS[value] }))}
      />
      {method === 'cash' && (
        <ChoiceField
          form={form}
          name="registerId"
          label={t('entries.register')}
          hint={t('entries.registerHint')}
          options={[
            { value: null, label: t('entries.noRegister') },
            ...registers.map(({ id, userName }) => ({
              value: id,
              label: t('entries.registerOf', { name: userName }),
            })),
          ]}
        />
      )}
    </FormSheet>
  );
}
