import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { AffiliatedSupplier } from '@persiana/contracts/wholesaleSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import { DataList, MessageView, PillButton, type MenuAction } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useEndAffiliation } from '@/hooks/wholesale/useEndAffiliation';
import { PriceChangesNotice } from '../links/PriceChangesNotice';
import { AffiliationTag } from '../statusTags';
import { describeTerms } from '../wholesaleText';
import { OrphanedProductsNotice } from './OrphanedProductsNotice';
import { RequestSheet } from './RequestSheet';

const AMOUNT_COLUMNS = ['minimumOrder', 'creditLimit', 'balance'] as const;

interface AffiliatedSupplierListProps {
  findAction: MenuAction;
  /** Shown above the list's own notices. */
  notice: ReactNode;
}

export function AffiliatedSupplierList({ findAction, notice }: AffiliatedSupplierListProps) {
  const { t } = useTranslation('wholesale');
  const query = usePagedQuery(wholesaleApi.listAffiliatedSuppliers, {});
  const [closedSupplier, setClosedSupplier] = useState<AffiliatedSupplier>();
  const withdraw = useEndAffiliation('withdraw');

  function openSupplier(supplier: AffiliatedSupplier) {
    if (supplier.status === 'active') return router.push(`/wholesale/suppliers/${supplier.id}`);
    return supplier.status === 'pending' ? withdraw.run(supplier) : setClosedSupplier(supplier);
  }

  return (
    <>
      <DataList
        query={query}
        header={
          <>
            {notice}
            <PriceChangesNotice />
            {query.data
              ?.filter(({ orphanedProductCount }) => orphanedProductCount > 0)
              .map((supplier) => (
                <OrphanedProductsNotice key={supplier.id} supplier={supplier} />
              ))}
          </>
        }
        onPressItem={openSupplier}
        empty={
          <MessageView
            icon="git-network-outline"
            title={t('suppliers.empty.title')}
            body={t('suppliers.empty.body')}
          >
            <PillButton {...findAction} />
          </MessageView>
        }
        columns={[
          { title: t('supplier'), flex: 1.6, render: (supplier) => supplier.name },
          {
            title: t('status'),
            noWrap: true,
            render: ({ status }) => <AffiliationTag status={status} />,
          },
          ...AMOUNT_COLUMNS.map((field) => ({
            title: t(field),
            isNumeric: true,
            render: ({ terms }: AffiliatedSupplier) => terms && formatMoney(terms[field]),
          })),
        ]}
        describeItem={(supplier) => ({
          title: supplier.name,
          subtitle: describeTerms(supplier),
          status: <AffiliationTag status={supplier.status} />,
        })}
      />
      {closedSupplier && (
        <RequestSheet supplier={closedSupplier} onClose={() => setClosedSupplier(undefined)} />
      )}
    </>
  );
}
