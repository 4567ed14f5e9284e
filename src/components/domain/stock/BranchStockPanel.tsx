/** One variant at one branch: its figures, lots and minimum, with the actions on them. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BranchStock, StockItem } from '@persiana/contracts/stock';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import { AppText, ListRow, PillButton, Row, RowPanel, Section, Stack } from '@/components/ui';
import { useManagedBranchIds } from '@/hooks/stock/useManagedBranchIds';
import { space } from '@/theme';
import { AdjustStockSheet } from './AdjustStockSheet';
import { ExpiryTag } from './ExpiryTag';
import { MinimumSheet } from './MinimumSheet';
import { MovementsSheet } from './MovementsSheet';
import { StockLevelTag } from './StockLevelTag';
import { describeFigures, formatLotName, STOCK_FIGURES } from './stockText';

export function BranchStockPanel({ item, stock }: { item: StockItem; stock: BranchStock }) {
  const { t } = useTranslation('stock');
  const canManage = useManagedBranchIds().includes(stock.branchId);
  const [openSheet, setOpenSheet] = useState<'adjust' | 'minimum' | 'movements'>();
  const sheetProps = { item, stock, onClose: () => setOpenSheet(undefined) };
  const hasBatches = stock.lots.some((lot) => lot.batchCode || lot.expiry);
  return (
    <Section
      title={t('stockAt', { branch: stock.branchName })}
      action={<StockLevelTag {...stock} />}
    >
      <RowPanel>
        <Row wrap justify="space-between" style={styles.inset}>
          {STOCK_FIGURES.map((figure) => (
            <Stack key={figure} gap="none" role="group" aria-label={t(`figures.${figure}`)}>
              <AppText variant="caption">{t(`figures.${figure}`)}</AppText>
              <AppText variant="figure" color={figure === 'available' ? 'brand' : 'ink'}>
                {formatQuantityValue(stock[figure])}
              </AppText>
            </Stack>
          ))}
        </Row>
        {hasBatches &&
          stock.lots.map((lot) => (
            <ListRow
              key={formatLotName(lot)}
              title={formatLotName(lot)}
              subtitle={describeFigures(lot, ['reserved', 'inTransit'])}
              value={formatQuantityWithUnit(lot.onHand, item.unit)}
              status={lot.expiry ? <ExpiryTag expiry={lot.expiry} /> : null}
            />
          ))}
        <ListRow
          title={t('minimum.label')}
          subtitle={
            stock.minimum === null
              ? t('minimum.none')
              : t('minimum.value', { quantity: formatQuantityWithUnit(stock.minimum, item.unit) })
          }
          onPress={canManage ? () => setOpenSheet('minimum') : undefined}
        />
        <Row style={styles.inset}>
          <PillButton
            fill
            variant="secondary"
            label={t('movements.title')}
            onPress={() => setOpenSheet('movements')}
          />
          {canManage && (
            <PillButton
              fill
              variant="secondary"
              label={t('adjust.open')}
              onPress={() => setOpenSheet('adjust')}
            />
          )}
        </Row>
      </RowPanel>
      {openSheet === 'adjust' && <AdjustStockSheet {...sheetProps} />}
      {openSheet === 'minimum' && <MinimumSheet {...sheetProps} />}
      {openSheet === 'movements' && <MovementsSheet {...sheetProps} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
