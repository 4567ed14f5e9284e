import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { transfersApi } from '@persiana/contracts/transfers';
import { PillButton, Row } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export function DraftActions({ transferId }: { transferId: string }) {
  const { t } = useTranslation('transfers');
  const cancelTransfer = useSendCommand(transfersApi.cancelTransfer);
  const cancel = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('cancel.title'),
      message: t('cancel.body'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelTransfer({ transferId });
  });
  return (
    <Row>
      <PillButton
        fill
        variant="danger"
        label={t('cancel.open')}
        loading={cancel.isPending}
        onPress={cancel.run}
      />
      <PillButton
        fill
        variant="secondary"
        label={t('edit')}
        onPress={() => router.push(`/transfers/edit?transferId=${transferId}`)}
      />
    </Row>
  );
}
