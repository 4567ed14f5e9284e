import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { formatDateTime } from '@persiana/domain/time';
import { SaleQueueOverview } from '@/components/domain/offline/SaleQueueOverview';
import { SendQueueButton } from '@/components/domain/offline/SendQueueButton';
import { UnsyncedTag } from '@/components/domain/offline/UnsyncedTag';
import { AppText, DataList, MessageView, Page, PillButton } from '@/components/ui';
import { useSendableSales } from '@/hooks/pos/useSendableSales';
import { useSendQueue } from '@/hooks/pos/useSendQueue';
import { useIsWide } from '@/hooks/useIsWide';

export default function SaleQueueScreen() {
  const { t } = useTranslation('offline');
  const isWide = useIsWide();
  const { sales, otherCount } = useSendableSales();
  const send = useSendQueue();

  const sendButton = sales.length > 0 && <SendQueueButton />;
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
          {
            title: t('columns.sale'),
            flex: 2,
            render: ({ id, errorMessage }) => (
              <>
                <AppText variant="strong">{formatSaleCode(id)}</AppText>
                {errorMessage ? <AppText variant="caption">{errorMessage}</AppText> : null}
              </>
            ),
          },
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
          subtitle: compact([errorMessage, `${formatDateTime(receipt.soldAt)} · ${userName}`]).join(
            '\n',
          ),
          value: formatMoney(receipt.total),
          status: <UnsyncedTag hasFailed={errorMessage !== undefined} />,
        })}
        onPressItem={({ id }) => router.push(`/offline/${id}`)}
      />
    </Page>
  );
}
