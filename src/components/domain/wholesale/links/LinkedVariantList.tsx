import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { LinkedVariant } from '@persiana/contracts/wholesaleSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatRate } from '@persiana/domain/numbers/rate';
import {
  DataList,
  MessageView,
  NoResultsView,
  PillButton,
  SearchBox,
  StatusTag,
} from '@/components/ui';
import { SEARCH_DEBOUNCE_MS, usePagedQuery } from '@/hooks/useApiQuery';
import { Thumbnail } from '../../images/Thumbnail';
import { LinkedVariantSheet } from './LinkedVariantSheet';
import { PriceChangesNotice } from './PriceChangesNotice';

export function LinkedVariantList() {
  const { t } = useTranslation('wholesale');
  const [searchText, setSearchText] = useState('');
  const [openLink, setOpenLink] = useState<LinkedVariant>();
  const [search] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery(wholesaleApi.listLinkedVariants, { search });
  const dropshipTag = <StatusTag tone="info" icon="paper-plane" label={t('links.dropship')} />;
  return (
    <>
      <SearchBox label={t('searchProducts')} value={searchText} onChangeText={setSearchText} />
      <DataList
        query={query}
        header={<PriceChangesNotice />}
        onPressItem={(link) => setOpenLink(link)}
        empty={
          search ? (
            <NoResultsView />
          ) : (
            <MessageView icon="link" title={t('links.empty.title')} body={t('links.empty.body')}>
              <PillButton
                label={t('orders.empty.action')}
                onPress={() => router.setParams({ tab: 'suppliers' })}
              />
            </MessageView>
          )
        }
        columns={[
          { title: t('product'), flex: 2, render: (link) => link.name },
          { title: t('supplier'), flex: 1.5, render: (link) => link.supplierName },
          {
            title: t('links.stock'),
            flex: 1.2,
            noWrap: true,
            render: (link) => (link.isDropship ? dropshipTag : t('links.ownStock')),
          },
          {
            title: t('links.supplierPrice'),
            isNumeric: true,
            render: (link) => formatMoney(link.supplierPrice),
          },
          {
            title: t('links.markup'),
            flex: 0.7,
            isNumeric: true,
            render: (link) => formatRate(link.markupRate),
          },
          { title: t('links.price'), isNumeric: true, render: (link) => formatMoney(link.price) },
        ]}
        describeItem={(link) => ({
          leading: <Thumbnail imageId={link.imageId} />,
          title: link.name,
          subtitle: link.supplierName,
          value: formatMoney(link.price),
          status: link.isDropship && dropshipTag,
        })}
      />
      {openLink && <LinkedVariantSheet link={openLink} onClose={() => setOpenLink(undefined)} />}
    </>
  );
}
