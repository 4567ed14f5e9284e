import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi, type BranchRecord } from '@persiana/contracts/business';
import { Notice, PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { describeError } from '@/services/api/ApiError';
import { requestConfirmation } from '@/stores/useFeedbackStore';

/** Archives `branch`, or restores it. A refusal stays on screen, since it lists what to do first. */
export function BranchArchiveButton({ branch, onDone }: { branch: BranchRecord; onDone(): void }) {
  const { t } = useTranslation('settings');
  const { id: branchId, name, isArchived } = branch;
  const setArchived = useSendCommand(businessApi.setBranchArchived);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const toggleArchived = useAction(async () => {
    const confirmation = {
      title: t('branches.archiveTitle', { name }),
      message: t('branches.archiveBody'),
      confirmLabel: t('branches.archiveConfirm'),
    };
    if (!isArchived && !(await requestConfirmation(confirmation))) return;
    try {
      await setArchived({ branchId, isArchived: !isArchived });
      onDone();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  });

  return (
    <>
      {errorMessage ? <Notice tone="caution" message={errorMessage} /> : null}
      <PillButton
        variant="text"
        icon="archive-outline"
        label={t(isArchived ? 'branches.restore' : 'branches.archive')}
        loading={toggleArchived.isPending}
        onPress={toggleArchived.run}
      />
    </>
  );
}
