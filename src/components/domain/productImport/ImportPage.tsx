/** The frame of every step of the import. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Page, Row } from '@/components/ui';
import type { ProductImportFlow } from '@/hooks/productImport/useProductImport';
import { ProgressView } from '../spreadsheets';

interface ImportPageProps {
  step: 'pick' | 'review' | 'confirm' | 'done';
  /** Its progress replaces `actions`, and its error is shown above them. */
  flow?: ProductImportFlow;
  actions?: ReactNode;
  children: ReactNode;
}

export function ImportPage({ step, flow, actions, children }: ImportPageProps) {
  const { t } = useTranslation('productImport');
  const footer = flow?.progress ? (
    <ProgressView label={t(`progress.${flow.progress.phase}`)} fraction={flow.progress.fraction} />
  ) : (
    <>
      {flow?.errorMessage ? <Notice tone="bad" message={flow.errorMessage} /> : null}
      <Row justify="flex-end">{actions}</Row>
    </>
  );
  return (
    <Page
      title={t('title')}
      subtitle={t(`steps.${step}`)}
      parent="/products"
      permission="products.edit"
      isNarrow={step === 'pick' || step === 'done'}
      footer={actions ? footer : null}
    >
      {children}
    </Page>
  );
}
