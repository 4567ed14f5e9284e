import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { purchasingApi, type RestockItem } from '@persiana/contracts/purchasing';
import { transfersApi } from '@persiana/contracts/transfers';
import { UNIT_LABELS } from '@persiana/domain/catalog/units';
import { COVERAGE_DAYS, SALES_WINDOW_DAYS } from '@persiana/domain/purchasing/planRestock';
import { buildCsvFile } from '@persiana/domain/text/csv';
import { getBusinessDate } from '@persiana/domain/time';
import { AppText, MessageView, Notice, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { saveTextFile } from '@/services/files/saveTextFile';
import { RestockGroup, type RestockLine } from './RestockGroup';

function TransferGroups({ items }: { items: RestockItem[] }) {
  const { t } = useTranslation('purchasing');
  const { branch, branches } = useWorkspace();
  const createTransfer = useSendCommand(transfersApi.createTransfer);
  const allLines = items.flatMap((item) =>
    item.transfers.map((transfer) => ({ ...item, ...transfer })),
  );

  async function draftTransfer(fromBranchId: string, lines: RestockLine[]): Promise<void> {
    const { id } = await createTransfer({
      fromBranchId,
      toBranchId: branch.id,
      lines: lines.map(({ variantId, quantity }) => ({ variantId, quantity })),
    });
    router.push(`/transfers/${id}`);
  }

  return branches.map((source) => {
    const lines = allLines.filter((line) => line.branchId === source.id);
    return (
      <RestockGroup
        key={source.id}
        title={t('restock.transferFrom', { branch: source.name })}
        lines={lines}
        action={{ label: t('restock.transfer'), icon: 'swap-horizontal' }}
        onRequest={() => draftTransfer(source.id, lines)}
      />
    );
  });
}

function PurchaseGroups({ items }: { items: RestockItem[] }) {
  const { t } = useTranslation(['purchasing', 'stock']);
  const linesBySupplier = groupBy(
    items.filter((item) => item.purchase > 0).map((item) => ({ ...item, quantity: item.purchase })),
    (line) => line.supplierId ?? '',
  );

  function saveOrder(lines: RestockLine[]): Promise<void> {
    const header = [
      t('restock.order.sku'),
      t('restock.order.barcode'),
      t('stock:product'),
      t('stock:quantity'),
      t('restock.order.unit'),
    ];
    const rows = lines.map(({ sku, barcode, name, quantity, unit }) => [
      sku,
      barcode,
      name,
      { quantity },
      UNIT_LABELS[unit],
    ]);
    return saveTextFile(
      buildCsvFile(t('restock.order.fileName', { date: getBusinessDate() }), [header, ...rows]),
    );
  }

  return Object.entries(linesBySupplier).map(([supplierId, lines]) => {
    const supplier = lines[0]?.supplierName;
    return (
      <RestockGroup
        key={supplierId}
        title={supplier ? t('restock.buyFrom', { supplier }) : t('restock.buy')}
        lines={lines}
        action={{ label: t('restock.order.save'), icon: 'share-outline' }}
        onRequest={() => saveOrder(lines)}
      />
    );
  });
}

export function RestockView() {
  const { t } = useTranslation('purchasing');
  const { branch } = useWorkspace();
  const query = useApiQuery(purchasingApi.listRestockItems, { branchId: branch.id });
  return (
    <QueryView query={query}>
      {({ items, isTruncated }) =>
        items.length === 0 ? (
          <MessageView
            tone="good"
            icon="checkmark-done"
            title={t('restock.empty.title', { branch: branch.name })}
            body={t('restock.empty.body')}
          />
        ) : (
          <>
            <AppText color="muted">
              {t('restock.intro', {
                branch: branch.name,
                coverageDays: COVERAGE_DAYS,
                salesDays: SALES_WINDOW_DAYS,
              })}
            </AppText>
            {isTruncated && <Notice message={t('restock.truncated', { count: items.length })} />}
            <TransferGroups items={items} />
            <PurchaseGroups items={items} />
          </>
        )
      }
    </QueryView>
  );
}
