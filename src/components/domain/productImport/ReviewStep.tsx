import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TEXT_LENGTHS } from '@persiana/domain/catalog/productLimits';
import type { ProductField } from '@persiana/domain/productImport/productFields';
import type { ProductReading } from '@persiana/domain/productImport/readProducts';
import { MessageView, Notice, Panel, PillButton, Stack, TextBox } from '@/components/ui';
import type { ProductImportFlow } from '@/hooks/productImport/useProductImport';
import type { Spreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';
import { useIsWide } from '@/hooks/useIsWide';
import { RowIssueSections, TableSetup } from '../spreadsheets';
import { ImportPage } from './ImportPage';
import { ProductPreview } from './ProductPreview';

interface ReviewStepProps {
  spreadsheet: Spreadsheet<ProductField>;
  /** Null while a column or an answer is missing. */
  reading: ProductReading | null;
  flow: ProductImportFlow;
  /** The supplier of the products that name none. */
  supplier: string;
  onChangeSupplier(supplier: string): void;
}

function ReadingSummary({ products, errors }: ProductReading) {
  const { t } = useTranslation('productImport');
  if (products.length === 0) return <Notice tone="bad" message={t('review.noProducts')} />;
  const summary = t('review.ready', { count: products.length });
  if (errors.length === 0) return <Notice tone="good" message={summary} />;
  return (
    <Notice
      tone="caution"
      message={`${summary} ${t('review.skipped', { count: errors.length })}`}
    />
  );
}

export function ReviewStep({
  spreadsheet,
  reading,
  flow,
  supplier,
  onChangeSupplier,
}: ReviewStepProps) {
  const { t } = useTranslation('productImport');
  const isWide = useIsWide();
  const products = reading?.products ?? [];

  function stageProducts(): Promise<void> {
    const defaults = { supplier: supplier.trim() || undefined };
    return flow.stageProducts(products.map((product) => ({ ...defaults, ...product })));
  }
  return (
    <ImportPage
      step="review"
      flow={flow}
      actions={
        <PillButton
          fill
          label={t('review.continue')}
          disabled={products.length === 0}
          onPress={stageProducts}
        />
      }
    >
      {reading && <ReadingSummary {...reading} />}
      <Stack gap="lg" style={isWide && styles.sideBySide}>
        <Stack gap="lg" style={isWide && styles.setup}>
          <TableSetup
            spreadsheet={spreadsheet}

            isLocked={flow.progress !== null}
          />
          {products.some((product) => !product.supplier) && (
            <Panel>
              <TextBox
                isOptional
                label={t('review.supplier')}
                hint={t('review.supplierHint')}
                maxLength={MAX_TEXT_LENGTHS.supplier}
                value={supplier}
                onChangeText={onChangeSupplier}
              />
            </Panel>
          )}
        </Stack>
        <Stack gap="lg" fill={isWide}>
          {reading ? (
            <>
              <RowIssueSections errors={reading.errors} warnings={reading.warnings} />
              <ProductPreview products={reading.products} />
            </>
          ) : (
            <MessageView
              icon="help-circle-outline"
              title={t('review.pending.title')}
              body={t('review.pending.body')}
            />
          )}
        </Stack>
      </Stack>
    </ImportPage>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, setup: { width: 290 } });
