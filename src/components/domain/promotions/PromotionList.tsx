import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  promotionsApi,
  type PromotionKind,
  type PromotionRecord,
} from '@persiana/contracts/promotions';
import {
  describeBenefit,
  describeConditions,
  describeValidity,
} from '@persiana/domain/promotions/describePromotion';
import {
  getPromotionStatus,
  type PromotionStatus,
} from '@persiana/domain/promotions/promotionStatus';
import {
  AppText,
  DataList,
  MessageView,
  PillButton,
  StatusTag,
  type IconName,
} from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import type { Tone } from '@/theme';

const STATUS_STYLES: Record<PromotionStatus, { tone: Tone; icon: IconName }> = {
  current: { tone: 'good', icon: 'checkmark-circle' },
  scheduled: { tone: 'info', icon: 'calendar' },
  paused: { tone: 'caution', icon: 'pause-circle' },
  expired: { tone: 'neutral', icon: 'time' },
  exhausted: { tone: 'neutral', icon: 'close-circle' },
};

function renderCell(text: string, caption: string) {
  return (
    <>
      <AppText>{text}</AppText>
      <AppText variant="caption">{caption}</AppText>
    </>
  );
}

export function PromotionList({ kind }: { kind?: PromotionKind }) {
  const { t } = useTranslation('promotions');
  const query = usePagedQuery(promotionsApi.listPromotions, { kind });

  function describeUses({ useCount, maxUses }: PromotionRecord): string {
    return maxUses === null
      ? t('useCount', { count: useCount })
      : t('limitedUseCount', { used: useCount, maximum: maxUses });
  }

  function renderStatus(promotion: PromotionRecord) {
    const status = getPromotionStatus(promotion);
    return <StatusTag label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
  }

  return (
    <DataList<PromotionRecord>
      query={query}
      onPressItem={({ id }) => router.push(`/promotions/${id}`)}
      empty={
        <MessageView icon="ticket-outline" title={t('empty.title')} body={t('empty.body')}>
          <PillButton icon="add" label={t('add')} onPress={() => router.push('/promotions/new')} />
        </MessageView>
      }
      columns={[
        { title: t('columns.name'), flex: 1.4, render: ({ name }) => name },
        {
          title: t('columns.benefit'),
          flex: 1.8,
          render: (promotion) =>
            renderCell(describeBenefit(promotion.benefit), describeConditions(promotion)),
        },
        {
          title: t('columns.code'),
          render: (promotion) =>
            promotion.code ? renderCell(promotion.code, describeUses(promotion)) : null,
        },
        { title: t('columns.validity'), flex: 1.2, render: describeValidity },
        { title: t('columns.status'), noWrap: true, render: renderStatus },
      ]}
      describeItem={(promotion) => ({
        title: promotion.name,
        subtitle: compact([
          describeBenefit(promotion.benefit),
          describeConditions(promotion),
          promotion.code &&
            `${t('couponCode', { code: promotion.code })} · ${describeUses(promotion)}`,
          (promotion.startsAt ?? promotion.endsAt) && describeValidity(promotion),
        ]).join('\n'),
        status: renderStatus(promotion),
      })}
    />
  );
}
