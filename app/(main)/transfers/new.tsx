import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { transfersApi, type TransferDraft } from '@persiana/contracts/transfers';
import { TransferForm } from '@/components/domain/transfers/TransferForm';
import { MessageView, Page, PillButton, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';

export default function NewTransferScreen() {
  const { t } = useTranslation('transfers');
  const { branch } = useWorkspace();
  const canAddBranch = usePermission('business.manage');
  const branchesQuery = useApiQuery(transfersApi.listTransferBranches, {});
  const createTransfer = useSendCommand(transfersApi.createTransfer);
  const otherBranches = branchesQuery.data?.items.filter(({ id }) => id !== branch.id) ?? [];

  async function saveDraft(draft: TransferDraft): Promise<void> {
    const { id } = await createTransfer(draft);
    router.replace(`/transfers/${id}`);
  }

  if (otherBranches.length === 0) {
    return (
      <Page isNarrow title={t('new')} parent="/transfers" permission="stock.manage">
        <QueryView query={branchesQuery}>
          {() => (
            <MessageView
              icon="business-outline"
              title={t('oneBranch.title')}
              body={t('oneBranch.body')}
            >
              {canAddBranch && (
                <PillButton
                  label={t('oneBranch.action')}
                  onPress={() => router.push('/settings/branches')}
                />
              )}
            </MessageView>
          )}
        </QueryView>
      </Page>
    );
  }
  const toBranchId = otherBranches.length === 1 ? otherBranches[0]?.id : undefined;
  return (
    <TransferForm
      title={t('new')}
      submitLabel={t('create')}
      defaultValues={{ fromBranchId: branch.id, toBranchId, lines: [] }}
      onSubmit={saveDraft}
    />
  );
}
