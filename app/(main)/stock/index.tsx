import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { stockApi, type StockSummary } from '@persiana/contracts/stock';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { BranchFilter } from '@/components/domain/filters/BranchFilter';
import { NoProductsView } from '@/components/domain/products/NoProductsView';
import { ScanButton } from '@/components/domain/scanner/ScanButton';
import { AlertTiles } from '@/components/domain/stock/AlertTiles';
import { describeStockSummary } from '@/components/domain/stock/describeStockSummary';
import { StockLevelTag } from '@/components/domain/stock/StockLevelTag';
import { StockSplitView } from '@/components/domain/stock/StockSplitView';
import { STOCK_FIGURES } from '@/components/domain/stock/stockText';
import { DataList, NoResultsView, Page, Row, SearchBox, Stack, type Column } from '@/components/ui';
import { SEARCH_DEBOUNCE_MS, usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';

export default function StockScreen() {
  const { t } = useTranslation('stock');
  const canManage = usePermission('stock.manage');
  const [branchId, setBranchId] = useState<string | undefined>(useWorkspace().branch.id);
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery(stockApi.listStock, { branchId, search });

  const columns: Column<StockSummary>[] = [
    { title: t('product'), flex: 3, render: (item) => item.name },
    { title: t('status'), flex: 1.2, noWrap: true, render: (item) => <StockLevelTag {...item} /> },
    ...STOCK_FIGURES.map((figure) => ({
      title: t(`figures.${figure}`),
      isNumeric: true,
      render: (item: StockSummary) =>
        item[figure] === 0 ? '–' : formatQuantityWithUnit(item[figure], item.unit),
    })),
  ];
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="stock.view"
      scrolls={false}
      actions={[
        {
          label: t('counts.title'),
          icon: 'clipboard-outline',
          onPress: () => router.push('/stock/counts'),
        },
        canManage && {
          label: t('receiveGoods'),
          icon: 'bag-add-outline',
          onPress: () => router.push('/purchasing/receive'),
        },
        canManage && {
          label: t('transfer'),
          icon: 'swap-horizontal-outline',
          onPress: () => router.push('/transfers/new'),
        },
      ]}
    >
      <StockSplitView>
        {({ selectedId, onPressItem }) => (
          <>
            <Row>
              <Stack fill>
                <SearchBox
                  label={t('search')}
                  placeholder={t('shortSearch')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </Stack>
              <ScanButton onScan={setSearchText} />
            </Row>
            <BranchFilter permission="stock.view" value={branchId} onChange={setBranchId} />
            <DataList
              query={query}
              header={search ? undefined : <AlertTiles branchId={branchId} />}
              empty={search ? <NoResultsView /> : <NoProductsView />}
              columns={columns}
              describeItem={describeStockSummary}
              selectedId={selectedId}
              onPressItem={(item) => onPressItem({ ...item, variantId: item.id })}
            />
          </>
        )}
      </StockSplitView>
    </Page>
  );
}
