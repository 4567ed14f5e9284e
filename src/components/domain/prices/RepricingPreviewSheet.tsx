import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  repricingsApi,
  type RepricingPreview,
  type RepricingRequest,
} from '@persiana/contracts/repricings';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatRate } from '@persiana/domain/numbers/rate';
import { ROUNDING_WARNING_RATE } from '@persiana/domain/pricing/repricing';
import { FormFooter } from '@/components/forms';
import { AppText, ListRow, MessageView, Notice, RowPanel, Sheet } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';

export interface PreviewedRepricing {
  request: RepricingRequest;
  preview: RepricingPreview;
}

export function RepricingPreviewSheet({
  request,
  preview,
  onClose,
}: PreviewedRepricing & { onClose(): void }) {
  const { t } = useTranslation('prices');
  const { changeCount, loweredCount, belowCostCount, missingCostCount, firstChanges, checksum } =
    preview;
  const form = useApiForm(repricingsApi.applyRepricing, {
    defaultValues: { ...request, checksum },
    onSuccess() {
      showToast(t('preview.applied'));
      router.dismissTo('/prices');
    },
  });
  return (
    <Sheet
      title={t('preview.title')}
      onClose={onClose}
      footer={
        changeCount > 0 && (
          <FormFooter form={form} submitLabel={t('preview.apply', { count: changeCount })} />
        )
      }
    >
      {belowCostCount > 0 && (
        <Notice tone="bad" message={t('preview.belowCost', { count: belowCostCount })} />
      )}
      {loweredCount > 0 && request.rule.method !== 'lower' && (
        <Notice tone="caution" message={t('preview.lowered', { count: loweredCount })} />
      )}
      {preview.excessiveRoundingCount > 0 && (
        <Notice
          tone="caution"
          message={t('preview.excessiveRounding', {
            count: preview.excessiveRoundingCount,
            rate: formatRate(ROUNDING_WARNING_RATE),
          })}
        />
      )}
      {missingCostCount > 0 && (
        <Notice message={t('preview.missingCost', { count: missingCostCount })} />
      )}
      {changeCount > firstChanges.length && (
        <AppText variant="caption">
          {t('preview.truncated', {
            shown: firstChanges.length,
            total: changeCount,
          })}
        </AppText>
      )}
      {changeCount === 0 ? (
        <MessageView
          icon="pricetag-outline"
          title={t('preview.emptyTitle')}
          body={t('preview.emptyBody')}
        />
      ) : (
        <RowPanel>
          {firstChanges.map(({ name, priceListName, previousPrice, price }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={t('preview.previous', {
                list: priceListName,
                price: formatMoney(previousPrice),
              })}
              value={formatMoney(price)}
            />
          ))}
        </RowPanel>
      )}
    </Sheet>
  );
}
