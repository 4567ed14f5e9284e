/** The main action of a draft or sent transfer, or a notice that it is the other branch's turn. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { transfersApi, type TransferDetail } from '@persiana/contracts/transfers';
import { Notice, PillButton } from '@/components/ui';
import { useManagedBranchIds } from '@/hooks/stock/useManagedBranchIds';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { ReceiveTransferSheet } from './ReceiveTransferSheet';

export function hasNextStep({ status }: TransferDetail): boolean {
  return status === 'draft' || status === 'sent';
}

export function TransferNextStep({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation('transfers');
  const managedBranchIds = useManagedBranchIds();
  const [isReceiving, setIsReceiving] = useState(false);
  const sendTransfer = useSendCommand(transfersApi.sendTransfer);
  const branches = { origin: transfer.fromBranchName, destination: transfer.toBranchName };
  const send = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('send.title', branches),
      message: t('send.body', branches),
      confirmLabel: t('send.confirm'),
    });
    if (isConfirmed) await sendTransfer({ transferId: transfer.id, version: transfer.version });
  });

  if (transfer.status === 'draft') {
    if (!managedBranchIds.includes(transfer.fromBranchId))
      return <Notice message={t('send.waiting', branches)} />;
    return (
      <PillButton
        icon="car-outline"
        label={t('send.open')}
        loading={send.isPending}
        onPress={send.run}
      />
    );
  }
  if (!managedBranchIds.includes(transfer.toBranchId))
    return <Notice message={t('receive.waiting', branches)} />;
  return (
    <>
      <PillButton
        icon="download-outline"
        label={t('receive.title')}
        onPress={() => setIsReceiving(true)}
      />
      {isReceiving && (
        <ReceiveTransferSheet transfer={transfer} onClose={() => setIsReceiving(false)} />
      )}
    </>
  );
}
