import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasingApi, type RestockItem } from '@persiana/contracts/purchasing';
import { transfersApi } from '@persiana/contracts/transfers';
import { UNIT_LABELS } from '@persiana/domain/catalog/units';
import { COVERAGE_DAYS, SALES_WINDOW_DAYS } from '@persiana/domain/purchasing/planRestock';
import { buildCsvFile } from '@persiana/domain/text/csv';
import { getBusinessDate } from '@persiana/domain/time';
import {
  AppText,
  MessageView,
  Notice,
  PillButton,
  QueryView,
  Row,
  Section,
  SelectBox,
} from '@/components/ui';
import { useProductGroups } from '@/hooks/products/useProductGroups';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { useWorkspace } from '@/hooks/useWorkspace';
import { saveTextFile } from '@/services/files/saveTextFile';
import { groupPurchases, type RestockLine } from './restockLines';
import { RestockTable } from './RestockTable';

const ORDER_COLUMNS = ['sku', 'barcode', 'product', 'quantity', 'unit'] as const;

function TransferSection({
  source,
  items,
}: {
  source: { id: string; name: string };
  items: RestockItem[];
}) {
  const { t } = useTranslation('purchasing');
  const { branch } = useWorkspace();
  const createTransfer = useSendCommand(transfersApi.createTransfer);
  const lines = items.flatMap((item) => {
    const transfer = item.transfers.find(({ branchId }) => branchId === source.id);
    return transfer ? { ...item, quantity: transfer.quantity } : [];
  });

  const draftTransfer = useAction(async () => {
    const { id } = await createTransfer({
      fromBranchId: source.id,
      toBranchId: branch.id,
      lines: lines.map(({ variantId, quantity }) => ({ variantId, quantity })),
    });
    router.push(`/transfers/${id}`);
  });

  if (lines.length === 0) return null;
  return (
    <Section title={t('restock.transferFrom', { branch: source.name })}>
      <Row>
        <PillButton
          variant="secondary"
          icon="swap-horizontal"
          label={t('restock.transfer')}
          loading={draftTransfer.isPending}
          onPress={draftTransfer.run}
        />
      </Row>
      <RestockTable lines={lines} />
    </Section>
  );
}

function PurchaseSection({ lines, onReceive }: { lines: RestockLine[]; onReceive(): void }) {
  const { t } = useTranslation('purchasing');
  const supplier = lines[0]?.supplierName;

  const saveOrder = useAction(() => {
    const header = ORDER_COLUMNS.map((column) => t(`restock.order.${column}`));
    const rows = lines.map(({ sku, barcode, name, quantity, unit }) => [
      sku,
      barcode,
      name,
      { quantity },
      UNIT_LABELS[unit],
    ]);
    const fileName = t('restock.order.fileName', { date: getBusinessDate() });
    return saveTextFile(buildCsvFile(fileName, [header, ...rows]));
  });

  return (
    <Section title={supplier ? t('restock.buyFrom', { supplier }) : t('restock.buy')}>
      <Row wrap>
        <PillButton
          variant="secondary"
          icon="share-outline"
          label={t('restock.order.save')}
          loading={saveOrder.isPending}
          onPress={saveOrder.run}
        />
        <PillButton
          variant="secondary"
          icon="bag-add-outline"
          label={t('restock.receive')}
          onPress={onReceive}
        />
      </Row>
      <RestockTable lines={lines} />
    </Section>
  );
}

export function RestockView() {
  const { t } = useTranslation('purchasing');
  const { branch, branches } = useWorkspace();
  const { suppliers } = useProductGroups();
  const [supplierId, setSupplierId] = useState<string | null>(null);
  const filter = supplierId ? { supplierId } : {};
  const query = useApiQuery(purchasingApi.listRestockItems, { branchId: branch.id, ...filter });

  function openReceiptForm(restockGroup: string): void {
    router.push({ pathname: '/purchasing/receive', params: { restockGroup, ...filter } });
  }

  return (
    <>
      {suppliers.length > 1 && (
        <SelectBox<string | null>
          hidesLabel
          label={t('supplier')}
          options={[
            { value: null, label: t('restock.anySupplier') },
            ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={supplierId}
          onChange={setSupplierId}
        />
      )}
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
              {branches.map((source) => (
                <TransferSection key={source.id} source={source} items={items} />
              ))}
              {Object.entries(groupPurchases(items)).map(([groupKey, lines]) => (
                <PurchaseSection
                  key={groupKey}
                  lines={lines}
                  onReceive={() => openReceiptForm(groupKey)}
                />
              ))}
            </>
          )
        }
      </QueryView>
    </>
  );
}
