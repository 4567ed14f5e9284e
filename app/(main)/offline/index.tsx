import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { formatDateTime } from '@persiana/domain/time';
import { SaleQueueOverview } from '@/components/domain/offline/SaleQueueOverview';
import { UnsyncedTag } from '@/components/domain/offline/UnsyncedTag';
import { DataList, MessageView, Page, PillButton } from '@/components/ui';
import { useSendableSales } from '@/hooks/pos/useSendableSales';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { saleQueue } from '@/services/pos/deviceSaleQueue';
import { showToast } from '@/stores/useFeedbackStore';

export default function SaleQueueScreen() {
  const { t } = useTranslation('offline');
  const isWide = useIsWide();
  const { sales, isSendable, otherCount } = useSendableSales();
  const send = useAction(async () => {
    const count = (await saleQueue.flush(isSendable)).sales.filter(isSendable).length;
    showToast(count > 0 ? t('queue.stillQueued', { count }) : t('queue.sent'));
  });

  const sendButton = sales.length > 0 && (
    <PillButton
      icon="cloud-upload-outline"
      label={t('queue.send')}
      loading={send.isPending}
      onPress={send.run}
    />
  );
  const allSentView = (
    <MessageView
      tone="good"
      icon="cloud-done-outline"
      title={t('queue.empty.title')}
      body={t('queue.empty.body')}
    >
      <PillButton
        variant="secondary"
        label={t('queue.empty.action')}
        onPress={() => router.dismissTo('/sell')}
      />
    </MessageView>
  );
  return (
    <Page
      title={t('queue.title')}
      subtitle={t('queue.subtitle')}
      parent="/more"
      permission="sales.create"
      scrolls={false}
      accessory={isWide && sendButton}
      footer={!isWide && sendButton}
    >
      <DataList
        query={{ data: sales, error: null, staleSince: null, isFetching: false, refetch: send.run }}
        header={<SaleQueueOverview />}
        empty={otherCount > 0 ? <></> : allSentView}
        columns={[
          { title: t('columns.sale'), noWrap: true, render: ({ id }) => formatSaleCode(id) },
          { title: t('columns.soldAt'), render: ({ receipt }) => formatDateTime(receipt.soldAt) },
          { title: t('columns.cashier'), render: ({ userName }) => userName },
          {
            title: t('columns.status'),
            noWrap: true,
            render: ({ errorMessage }) => <UnsyncedTag hasFailed={errorMessage !== undefined} />,
          },
          {
            title: t('columns.total'),
            isNumeric: true,
            render: ({ receipt }) => formatMoney(receipt.total),
          },
        ]}
        describeItem={({ id, receipt, userName, errorMessage }) => ({
          title: t('saleTitle', { code: formatSaleCode(id) }),
          subtitle: errorMessage ?? `${formatDateTime(receipt.soldAt)} · ${userName}`,
          value: formatMoney(receipt.total),
          status: <UnsyncedTag hasFailed={errorMessage !== undefined} />,
        })}
        onPressItem={({ id }) => router.push(`/offline/${id}`)}
      />
    </Page>
  );
}
