import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { transfersApi, type TransferSummary } from '@persiana/contracts/transfers';
import { formatDate, formatDateTime, getBusinessDate } from '@persiana/domain/time';
import {
  formatTransferName,
  TRANSFER_STATUS_LABELS,
  TRANSFER_STATUSES,
  type TransferStatus,
} from '@persiana/domain/transfers/transferStatus';
import { joinDetails } from '@/components/domain/stock/stockText';
import { hasNextStep, TransferNextStep } from '@/components/domain/transfers/TransferNextStep';
import { TransferStatusTag } from '@/components/domain/transfers/TransferStatusTag';
import { TransferView } from '@/components/domain/transfers/TransferView';
import {
  ChoiceChips,
  DataList,
  MessageView,
  Page,
  PillButton,
  QueryView,
  SplitView,
  type MenuAction,
} from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';

function TransferPane({ transferId }: { transferId: string }) {
  const query = useApiQuery(transfersApi.getTransfer, { transferId });
  return (
    <QueryView query={query}>
      {(transfer) => (
        <TransferView
          transfer={transfer}
          action={hasNextStep(transfer) && <TransferNextStep transfer={transfer} />}
        />
      )}
    </QueryView>
  );
}

export default function TransfersScreen() {
  const { t } = useTranslation(['transfers', 'stock']);
  const isWide = useIsWide();
  const { status } = useLocalSearchParams<{ status?: TransferStatus }>();
  const [selected, setSelected] = useState<TransferSummary>();
  const query = usePagedQuery(transfersApi.listTransfers, { status });
  const createAction: MenuAction = {
    label: t('new'),
    icon: 'add',
    onPress: () => router.push('/transfers/new'),
  };
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="stock.manage"
      scrolls={false}
      actions={[createAction]}
    >
      <ChoiceChips
        scrolls
        label={t('stock:status')}
        options={[
          { value: undefined, label: t('all') },
          ...TRANSFER_STATUSES.map((value) => ({ value, label: TRANSFER_STATUS_LABELS[value] })),
        ]}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
      />
      <SplitView
        detail={selected && <TransferPane key={selected.id} transferId={selected.id} />}
        detailTitle={selected ? formatTransferName(selected.number) : ''}
        onCloseDetail={() => setSelected(undefined)}
      >
        <DataList
          query={query}
          selectedId={selected?.id}
          onPressItem={(transfer) =>
            isWide ? setSelected(transfer) : router.push(`/transfers/${transfer.id}`)
          }
          empty={
            <MessageView
              icon="swap-horizontal"
              title={t(status ? 'empty.filtered' : 'empty.title')}
              body={t('empty.body')}
            >
              <PillButton {...createAction} />
            </MessageView>
          }
          columns={[
            { title: t('number'), flex: 0.4, render: (transfer) => transfer.number },
            { title: t('origin'), render: (transfer) => transfer.fromBranchName },
            { title: t('destination'), render: (transfer) => transfer.toBranchName },
            {
              title: t('events.created'),
              render: (transfer) => formatDateTime(transfer.createdAt),
            },
            {
              title: t('stock:status'),
              noWrap: true,
              render: (transfer) => <TransferStatusTag status={transfer.status} />,
            },
            {
              title: t('stock:lines.title'),
              flex: 0.7,
              isNumeric: true,
              render: (transfer) => transfer.productCount,
            },
          ]}
          describeItem={(transfer) => ({
            title: t('route', {
              origin: transfer.fromBranchName,
              destination: transfer.toBranchName,
            }),
            subtitle: joinDetails([
              `${t('number')} ${transfer.number}`,
              formatDate(getBusinessDate(transfer.createdAt)),
              t('stock:productCount', { count: transfer.productCount }),
            ]),
            status: <TransferStatusTag status={transfer.status} />,
          })}
        />
      </SplitView>
    </Page>
  );
}
