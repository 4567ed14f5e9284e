import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { stockCountsApi } from '@persiana/contracts/stockCounts';
import { formatDate, formatDateTime, getBusinessDate } from '@persiana/domain/time';
import { joinDetails } from '@/components/domain/stock/stockText';
import { CountStatusTag } from '@/components/domain/stockCounts/CountStatusTag';
import { DataList, MessageView, Page, PillButton, type MenuAction } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';

function openCount({ id }: { id: string }): void {
  router.push(`/stock/counts/${id}`);
}

export default function StockCountsScreen() {
  const { t } = useTranslation(['stockCounts', 'common']);
  const { branch } = useWorkspace();
  const query = usePagedQuery(stockCountsApi.listStockCounts, {});
  const startStockCount = useSendCommand(stockCountsApi.startStockCount);
  const start = useAction(async () => openCount(await startStockCount({ branchId: branch.id })));
  const startAction: MenuAction = { label: t('start'), icon: 'add', onPress: start.run };
  return (
    <Page
      title={t('title')}
      parent="/stock"
      permission="stock.count"
      scrolls={false}
      actions={[startAction]}
    >
      <DataList
        query={query}
        onPressItem={(count) => openCount(count)}
        empty={
          <MessageView icon="clipboard-outline" title={t('empty.title')} body={t('empty.body')}>
            <PillButton {...startAction} loading={start.isPending} />
          </MessageView>
        }
        columns={[
          { title: t('common:branch'), render: (count) => count.branchName },
          { title: t('startedAt'), render: (count) => formatDateTime(count.startedAt) },
          { title: t('startedBy'), render: (count) => count.startedByName },
          {
            title: t('status'),
            noWrap: true,
            render: (count) => <CountStatusTag status={count.status} />,
          },
          { title: t('products'), isNumeric: true, render: (count) => count.lineCount },
          {
            title: t('differences'),
            isNumeric: true,
            render: (count) => count.differenceCount,
          },
        ]}
        describeItem={(count) => ({
          title: joinDetails([count.branchName, formatDate(getBusinessDate(count.startedAt))]),
          subtitle: joinDetails([
            t('productCount', { count: count.lineCount }),
            t('differenceCount', { count: count.differenceCount }),
          ]),
          status: <CountStatusTag status={count.status} />,
        })}
      />
    </Page>
  );
}
