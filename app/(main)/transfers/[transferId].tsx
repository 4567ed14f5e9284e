import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { transfersApi } from '@persiana/contracts/transfers';
import { formatTransferName } from '@persiana/domain/transfers/transferStatus';
import { hasNextStep, TransferNextStep } from '@/components/domain/transfers/TransferNextStep';
import { TransferView } from '@/components/domain/transfers/TransferView';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function TransferScreen() {
  const { t } = useTranslation('transfers');
  const { transferId } = useLocalSearchParams<{ transferId: string }>();
  const query = useApiQuery(transfersApi.getTransfer, { transferId });
  const { data } = query;
  return (
    <Page
      isNarrow
      title={data ? formatTransferName(data.number) : t('detailTitle')}
      parent="/transfers"
      permission="stock.manage"
      footer={data && hasNextStep(data) && <TransferNextStep transfer={data} />}
    >
      <QueryView query={query}>{(transfer) => <TransferView transfer={transfer} />}</QueryView>
    </Page>
  );
}
