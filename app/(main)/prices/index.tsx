import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { repricingsApi, type Repricing } from '@persiana/contracts/repricings';
import { formatDateTime } from '@persiana/domain/time';
import { PriceListsSection } from '@/components/domain/prices/PriceListsSection';
import { RepricingSheet, RepricingTag } from '@/components/domain/prices/RepricingSheet';
import { describeRule, describeScope } from '@/components/domain/prices/repricingText';
import { DataList, MessageView, Page, PillButton, Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useIsWide } from '@/hooks/useIsWide';

export default function PricesScreen() {
  const { t } = useTranslation('prices');
  const isWide = useIsWide();
  const query = usePagedQuery(repricingsApi.listRepricings, {});
  const [selected, setSelected] = useState<Repricing | null>(null);
  const repriceAction = {
    label: t('reprice.title'),
    icon: 'trending-up',
    onPress: () => router.push('/prices/reprice'),
  } as const;
  const describeCount = ({ changeCount }: Repricing) =>
    t('history.priceCount', { count: changeCount });
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="prices.edit"
      scrolls={false}
      actions={[isWide && repriceAction]}
      footer={!isWide && <PillButton {...repriceAction} />}
    >
      <DataList
        query={query}
        onPressItem={setSelected}
        header={
          <>
            <PriceListsSection />
            <Section title={t('history.title')}>{null}</Section>
          </>
        }
        empty={
          <MessageView
            icon="trending-up-outline"
            title={t('history.emptyTitle')}
            body={t('history.emptyBody')}
          />
        }
        columns={[
          { title: t('history.columns.change'), render: ({ rule }) => describeRule(rule) },
          { title: t('history.columns.scope'), flex: 1.6, render: describeScope },
          { title: t('history.columns.count'), flex: 0.7, render: describeCount },
          {
            title: t('history.columns.date'),
            render: ({ appliedAt }) => formatDateTime(appliedAt),
          },
          {
            title: t('history.columns.status'),
            flex: 0.7,
            noWrap: true,
            render: (repricing) => <RepricingTag repricing={repricing} />,
          },
        ]}
        describeItem={(repricing) => ({
          title: describeRule(repricing.rule),
          subtitle: `${describeScope(repricing)}\n${formatDateTime(repricing.appliedAt)} · ${describeCount(repricing)}`,
          status: <RepricingTag repricing={repricing} />,
        })}
      />
      {selected && <RepricingSheet repricing={selected} onClose={() => setSelected(null)} />}
    </Page>
  );
}
