import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { SupplierProfileDetail } from '@persiana/contracts/wholesaleSchemas';
import { FormSheet, MoneyField, SelectField, SwitchField, TextField } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';

interface ProfileSheetProps {
  /** Null until the business starts selling wholesale. */
  profile: SupplierProfileDetail | null;
  onClose(): void;
}

export function ProfileSheet({ profile, onClose }: ProfileSheetProps) {
  const { t } = useTranslation('wholesale');
  const { business, branch, activeBranches } = useWorkspace();
  const form = useApiForm(wholesaleApi.saveSupplierProfile, {
    defaultValues: profile ?? {
      version: 0,
      name: business.name,
      branchId: branch.id,
      minimumOrder: 0,
      isListed: false,
      acceptsDropship: true,
    },
    onSuccess() {
      showToast(t('profile.done'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('profile.title')} onClose={onClose}>
      <TextField form={form} name="name" label={t('profile.name')} />
      <TextField form={form} name="description" label={t('profile.description')} isOptional />
      {activeBranches.length > 1 && (
        <SelectField
          form={form}
          name="branchId"
          label={t('profile.branch')}
          options={activeBranches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <MoneyField
        form={form}
        name="minimumOrder"
        label={t('minimumOrder')}
        hint={t('profile.minimumHint')}
      />
      <SwitchField
        form={form}
        name="isListed"
        label={t('profile.isListed')}
        hint={t('profile.listedHint')}
      />
      <SwitchField
        form={form}
        name="acceptsDropship"
        label={t('profile.acceptsDropship')}
        hint={t('profile.dropshipHint')}
      />
    </FormSheet>
  );
}
