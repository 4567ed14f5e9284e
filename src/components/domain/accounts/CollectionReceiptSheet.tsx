import { useTranslation } from 'react-i18next';
import { accountsApi, type CollectionDetail } from '@persiana/contracts/accounts';
import { describeBalance, formatReceiptTitle } from '@persiana/domain/accounts/entries';
import { renderCollectionReceipt } from '@persiana/domain/accounts/renderCollectionReceipt';
import { toSeller } from '@persiana/domain/documents/seller';
import { formatMoney } from '@persiana/domain/numbers/money';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { formatDateTime } from '@persiana/domain/time';
import {
  DetailRow,
  FittedAmount,
  Panel,
  PillButton,
  QueryView,
  Row,
  Sheet,
  Stack,
  StatusTag,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { printPrintout, sharePrintout } from '@/services/files/printouts';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { useTicketWidthStore } from '@/stores/useTicketWidthStore';
import { TicketWidthChoice } from '../sales/TicketWidthChoice';

interface ReceiptProps {
  collection: CollectionDetail;
}

function VoidButton({ collection }: ReceiptProps) {
  const { t } = useTranslation('customers');
  const voidCollection = useSendCommand(accountsApi.voidCollection);
  const { run, isPending } = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('receipt.voidTitle'),
      message: t('receipt.voidBody', { amount: formatMoney(collection.amount) }),
      confirmLabel: t('receipt.void'),
      isDestructive: true,
    });
    if (isConfirmed) await voidCollection({ collectionId: collection.id });
  });
  return <PillButton variant="text" label={t('receipt.void')} loading={isPending} onPress={run} />;
}

function ReceiptView({ collection }: ReceiptProps) {
  const { t } = useTranslation('customers');
  const { business, branches, branch } = useWorkspace();
  const canVoid = usePermission('accounts.manage') && !collection.isVoided;
  const widthMm = useTicketWidthStore((state) => state.widthMm);
  const seller = toSeller(
    business,
    branches.find(({ id }) => id === collection.branchId) ?? branch,
  );
  const print = useAction(() =>
    printPrintout(renderCollectionReceipt(collection, seller, widthMm)),
  );
  const share = useAction(() =>
    sharePrintout(renderCollectionReceipt(collection, seller, widthMm)),
  );
  return (
    <>
      <Stack gap="xs" align="center">
        {collection.isVoided ? (
          <StatusTag tone="bad" label={t('receipt.voided')} />
        ) : (
          <StatusTag tone="good" label={t('receipt.recorded')} />
        )}
        <FittedAmount variant="hero" align="center" value={formatMoney(collection.amount)} />
      </Stack>
      <Panel gap="sm">
        <DetailRow label={t('customer')} value={collection.customer.name} />
        <DetailRow label={t('ledger.date')} value={formatDateTime(collection.collectedAt)} />
        <DetailRow label={t('collection.method')} value={PAYMENT_LABELS[collection.method]} />
        {collection.reference ? (
          <DetailRow label={t('receipt.reference')} value={collection.reference} />
        ) : null}
        <DetailRow variant="amount" {...describeBalance(collection.balanceAfter)} />
      </Panel>
      <TicketWidthChoice />
      <Row>
        <PillButton
          fill
          variant="secondary"
          icon="share-social-outline"
          label={t('receipt.share')}
          onPress={share.run}
        />
        <PillButton fill icon="print-outline" label={t('receipt.print')} onPress={print.run} />
      </Row>
      {canVoid && <VoidButton collection={collection} />}
    </>
  );
}

export function CollectionReceiptSheet({
  collectionId,
  onClose,
}: {
  collectionId: string;
  onClose(): void;
}) {
  const { t } = useTranslation('customers');
  const query = useApiQuery(accountsApi.getCollection, { collectionId });
  return (
    <Sheet
      title={query.data ? formatReceiptTitle(query.data.number) : t('receipt.title')}
      onClose={onClose}
    >
      <QueryView query={query}>{(collection) => <ReceiptView collection={collection} />}</QueryView>
    </Sheet>
  );
}
