import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { Reseller, SupplierProfileDetail } from '@persiana/contracts/wholesaleSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatCuit } from '@persiana/domain/tax/cuit';
import { formatSupplierCode } from '@persiana/domain/wholesale/supplierCode';
import { AppText, DataList, MessageView, Panel } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { joinDetails } from '../../stock/stockText';
import { AffiliationTag } from '../statusTags';
import { describeMinimumOrder } from '../wholesaleText';
import { ResellerSheet } from './ResellerSheet';

function CodePanel({
  profile: { code, isListed, minimumOrder },
}: {
  profile: SupplierProfileDetail;
}) {
  const { t } = useTranslation('wholesale');
  return (
    <Panel gap="xs">
      <AppText variant="overline" color="muted">
        {t('profile.code')}
      </AppText>
      <AppText selectable variant="display" color="deep">
        {formatSupplierCode(code)}
      </AppText>
      <AppText variant="caption">
        {joinDetails([
          t(isListed ? 'profile.listed' : 'profile.unlisted'),
          describeMinimumOrder({ minimumOrder }),
        ])}
      </AppText>
    </Panel>
  );
}

export function ResellerList({ profile }: { profile: SupplierProfileDetail }) {
  const { t } = useTranslation('wholesale');
  const query = usePagedQuery(wholesaleApi.listResellers, {});
  const priceLists = usePriceLists();
  const [openReseller, setOpenReseller] = useState<Reseller>();

  /** A request is offered the wholesale list. An archived list gives retail prices. */
  function findPriceList({ status, priceListId }: Reseller) {
    return priceLists.find(({ id, kind }) =>
      status === 'pending' ? kind === 'wholesale' : id === priceListId,
    );
  }

  function describePriceList(reseller: Reseller) {
    const priceList = findPriceList(reseller) ?? priceLists.find(({ kind }) => kind === 'retail');
    return reseller.status === 'active' && priceList ? priceList.name : null;
  }

  function selectReseller(reseller: Reseller): void {
    if (reseller.status === 'pending' || reseller.status === 'active') setOpenReseller(reseller);
    else if (reseller.customer) router.push(`/customers/${reseller.customer.id}`);
  }

  return (
    <>
      <DataList
        query={query}
        header={<CodePanel profile={profile} />}
        onPressItem={selectReseller}
        empty={
          <MessageView
            icon="people-outline"
            title={t('resellers.empty.title')}
            body={t('resellers.empty.body')}
          />
        }
        columns={[
          { title: t('resellers.reseller'), flex: 1.6, render: (reseller) => reseller.name },
          {
            title: t('resellers.cuit'),
            noWrap: true,
            render: (reseller) => formatCuit(reseller.cuit),
          },
          { title: t('priceList'), render: describePriceList },
          {
            title: t('status'),
            noWrap: true,
            render: ({ status }) => <AffiliationTag status={status} />,
          },
          {
            title: t('balance'),
            isNumeric: true,
            render: ({ customer }) => customer && formatMoney(customer.balance),
          },
        ]}
        describeItem={(reseller) => ({
          title: reseller.name,
          subtitle: joinDetails([formatCuit(reseller.cuit), describePriceList(reseller)]),
          value: reseller.customer ? formatMoney(reseller.customer.balance) : undefined,
          status: <AffiliationTag status={reseller.status} />,
        })}
      />
      {openReseller && priceLists.length > 0 && (
        <ResellerSheet
          reseller={openReseller}
          priceListId={findPriceList(openReseller)?.id ?? null}
          onClose={() => setOpenReseller(undefined)}
        />
      )}
    </>
  );
}
