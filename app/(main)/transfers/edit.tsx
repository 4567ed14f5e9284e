import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { transfersApi, type TransferDraft } from '@persiana/contracts/transfers';
import { formatTransferName } from '@persiana/domain/transfers/transferStatus';
import { TransferForm } from '@/components/domain/transfers/TransferForm';
import { FormLoader } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { goBack } from '@/navigation/goBack';

export default function EditTransferScreen() {
  const { t } = useTranslation('transfers');
  const { transferId } = useLocalSearchParams<{ transferId: string }>();
  const query = useApiQuery(transfersApi.getTransfer, { transferId });
  const updateTransfer = useSendCommand(transfersApi.updateTransfer);

  async function saveDraft(draft: TransferDraft, version: number): Promise<void> {
    await updateTransfer({ ...draft, transferId, version });
    goBack(`/transfers/${transferId}`);
  }

  return (
    <FormLoader
      query={query}
      title={t('detailTitle')}
      parent="/transfers"
      permission="stock.manage"
    >
      {(transfer) => (
        <TransferForm
          title={formatTransferName(transfer.number)}
          defaultValues={pick(transfer, ['fromBranchId', 'toBranchId', 'note', 'lines'])}
          defaultItems={transfer.lines}
          onSubmit={(draft) => saveDraft(draft, transfer.version)}
        />
      )}
    </FormLoader>
  );
}
