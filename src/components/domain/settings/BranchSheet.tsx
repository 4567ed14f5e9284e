import { useTranslation } from 'react-i18next';
import { branchDetailsSchema, businessApi, type BranchRecord } from '@persiana/contracts/business';
import { FormSheet, TextField } from '@/components/forms';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { BranchArchiveButton } from './BranchArchiveButton';

/** Edits `branch`, or adds one when there is none. */
export function BranchSheet({ branch, onClose }: { branch?: BranchRecord; onClose(): void }) {
  const { t } = useTranslation('settings');
  const createBranch = useSendCommand(businessApi.createBranch);
  const updateBranch = useSendCommand(businessApi.updateBranch);
  const form = useSchemaForm(branchDetailsSchema, {
    defaultValues: branch ?? {},
    async onSubmit(details) {
      if (branch) await updateBranch({ ...details, branchId: branch.id, version: branch.version });
      else await createBranch(details);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t(branch ? 'branches.edit' : 'branches.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('branches.name')} />
      <TextField form={form} name="address" label={t('branches.address')} submitsOnEnter />
      {branch && <BranchArchiveButton branch={branch} onDone={onClose} />}
    </FormSheet>
  );
}
