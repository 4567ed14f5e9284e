import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  transfersApi,
  type TransferDetail,
  type TransferDraft,
} from '@persiana/contracts/transfers';
import { formatTransferName } from '@persiana/domain/transfers/transferStatus';
import { TransferForm } from '@/components/domain/transfers/TransferForm';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { goBack } from '@/navigation/goBack';

function DraftEditor({ transfer }: { transfer: TransferDetail }) {
  const updateTransfer = useSendCommand(transfersApi.updateTransfer);
  // The version that the form was filled from, whatever arrives live afterwards.
  const [version] = useState(transfer.version);

  async function saveDraft(draft: TransferDraft): Promise<void> {
    await updateTransfer({ ...draft, transferId: transfer.id, version });
    goBack(`/transfers/${transfer.id}`);
  }

  return (
    <TransferForm
      title={formatTransferName(transfer.number)}
      defaultValues={pick(transfer, ['fromBranchId', 'toBranchId', 'note', 'lines'])}
      defaultItems={transfer.lines}
      onSubmit={saveDraft}
    />
  );
}

export default function EditTransferScreen() {
  const { t } = useTranslation('transfers');
  const { transferId } = useLocalSearchParams<{ transferId: string }>();
  const query = useApiQuery(transfersApi.getTransfer, { transferId });
  if (query.data) return <DraftEditor transfer={query.data} />;
  return (
    <Page isNarrow title={t('detailTitle')} parent="/transfers" permission="stock.manage">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
