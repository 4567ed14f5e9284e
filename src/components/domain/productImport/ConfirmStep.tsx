import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '@persiana/contracts/productImport';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  hasStockFigures,
  listPriceListNames,
} from '@persiana/domain/productImport/importedProduct';
import type { ProductReading } from '@persiana/domain/productImport/readProducts';
import { AppText, Notice, PillButton } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import type { ProductImportFlow, StagedImport } from '@/hooks/productImport/useProductImport';
import { PreviewSection, QuestionPanel, RowIssueSections } from '../spreadsheets';
import { ImportPage } from './ImportPage';
import { TotalsTiles } from './TotalsTiles';

interface ConfirmStepProps {
  reading: ProductReading;
  staged: StagedImport;
  flow: ProductImportFlow;
}

function ChangeSections({ creations, createdCount, updates, updatedCount }: ImportPreview) {
  const { t } = useTranslation('productImport');
  return (
    <>
      <PreviewSection
        title={t('confirm.updates')}
        items={updates}
        totalCount={updatedCount}
        columns={[
          { title: t('columns.product'), render: ({ name }) => name },
          {
            title: t('columns.changes'),
            flex: 1.4,
            render: ({ changes }) => <AppText>{changes.join('\n')}</AppText>,
          },
        ]}
        describeItem={({ name, changes }) => ({ title: name, subtitle: changes.join('\n') })}
      />
      <PreviewSection
        title={t('confirm.creations')}
        items={creations}
        totalCount={createdCount}
        columns={[
          { title: t('columns.product'), flex: 3, render: ({ name }) => name },
          {
            title: t('columns.variants'),
            isNumeric: true,
            render: ({ variantCount }) => variantCount,
          },
          {
            title: t('columns.price'),
            isNumeric: true,
            render: ({ lowestPrice }) => formatMoney(lowestPrice),
          },
        ]}
        describeItem={({ name, variantCount, lowestPrice }) => ({
          title: name,
          subtitle: variantCount > 1 ? t('confirm.variantCount', { total: variantCount }) : null,
          value: formatMoney(lowestPrice),
        })}
      />
    </>
  );
}

function NewPriceListsNotice({ products }: Pick<ProductReading, 'products'>) {
  const { t } = useTranslation('productImport');
  const storedNames = usePriceLists().map(({ name }) => name);
  const names = difference(listPriceListNames(products), storedNames);
  if (names.length === 0) return null;
  return (
    <Notice
      message={t('confirm.newPriceLists', { count: names.length, names: names.join(', ') })}
    />
  );
}

export function ConfirmStep({ reading, staged, flow }: ConfirmStepProps) {
  const { t } = useTranslation('productImport');
  const { preview, acceptsRenames, branchName } = staged;
  const errors = [...preview.errors, ...reading.errors];
  const productCount = preview.createdCount + preview.updatedCount;
  const needsAnswer = preview.renameCount > 0 && acceptsRenames === undefined;
  return (
    <ImportPage
      step="confirm"
      flow={flow}
      actions={
        <>
          <PillButton variant="secondary" label={t('confirm.back')} onPress={flow.discardStaged} />
          <PillButton
            fill
            label={t('confirm.submit', { count: productCount })}
            disabled={productCount === 0 || needsAnswer}
            onPress={() => flow.commitImport(staged)}
          />
        </>
      }
    >
      {preview.firstRename && (
        <QuestionPanel
          text={t('renames.question', { count: preview.renameCount, ...preview.firstRename })}
          options={[
            { value: true, label: t('renames.accept') },
            { value: false, label: t('renames.reject') },
          ]}
          answer={acceptsRenames}
          onAnswer={(answer) => {
            if (!flow.progress) void flow.answerRenames(staged, answer);
          }}
        />
      )}
      <TotalsTiles {...preview} errors={errors} />
      {productCount === 0 && <Notice message={t('confirm.nothingToImport')} />}
      {productCount > 0 && hasStockFigures(reading.products) && (
        <Notice message={t('confirm.stockBranch', { branch: branchName })} />
      )}
      {productCount > 0 && <NewPriceListsNotice products={reading.products} />}
      <ChangeSections {...preview} />
      <RowIssueSections errors={errors} warnings={reading.warnings} />
    </ImportPage>
  );
}
