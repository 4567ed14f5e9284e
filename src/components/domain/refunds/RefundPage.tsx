/** The choice of a return, a swap or an exchange, above the form of the one chosen. */
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@persiana/domain/time';
import { ChoiceChips, Notice } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { RefundFormProps } from './refundFormProps';
import { ReturnFormPage } from './ReturnFormPage';
import { listSwappableParts, SwapFormPage } from './SwapFormPage';

export function RefundPage({ sale, header }: RefundFormProps) {
  const { t } = useTranslation('sales');
  const { branch } = useWorkspace();
  const kinds = compact([
    'return',
    listSwappableParts(sale).length > 0 && 'swap',
    'exchange',
  ] as const);
  const [kind, setKind] = useState<(typeof kinds)[number]>('return');

  const introduction = (
    <>
      {sale.isFromOtherBranch && (
        <Notice
          icon="business-outline"
          message={t('refund.otherBranch', {
            origin: sale.branchName,
            date: formatDateTime(sale.soldAt),
            branch: branch.name,
          })}
        />
      )}
      <ChoiceChips
        label={t('refund.title')}
        value={kind}
        onChange={setKind}
        options={kinds.map((value) => ({ value, label: t(`refund.kinds.${value}`) }))}
      />
    </>
  );
  return kind === 'swap' ? (
    <SwapFormPage sale={sale} header={header}>
      {introduction}
    </SwapFormPage>
  ) : (
    <ReturnFormPage sale={sale} header={header} isExchange={kind === 'exchange'}>
      {introduction}
    </ReturnFormPage>
  );
}
