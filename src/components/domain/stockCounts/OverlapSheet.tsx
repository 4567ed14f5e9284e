/** Approves a count once the manager has said which of its differences are already recorded. */
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { stockCountsApi, type CountOverlap } from '@persiana/contracts/stockCounts';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import { computeOverlap } from '@persiana/domain/stockCounts/countOverlap';
import { ChoiceField, FormSheet } from '@/components/forms';
import { AppText, Stack } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';

interface OverlapSheetProps {
  countId: string;
  overlaps: CountOverlap[];
  onClose(): void;
}

export function OverlapSheet({ countId, overlaps, onClose }: OverlapSheetProps) {
  const { t } = useTranslation('stockCounts');
  const form = useApiForm(stockCountsApi.reviewStockCount, {
    defaultValues: {
      countId,
      status: 'approved',
      decisions: overlaps.map(({ lineId, manualChange }) => ({ lineId, manualChange })),
    },
    onSuccess: onClose,
  });

  function describeOverlap({ counted, expected, manualChange, unit }: CountOverlap): string {
    return t(manualChange < 0 ? 'overlap.removed' : 'overlap.added', {
      difference: formatQuantityWithUnit(Math.abs(counted - expected), unit),
      change: formatQuantityWithUnit(Math.abs(manualChange), unit),
    });
  }

  function listOptions({ counted, expected, manualChange, onHand, unit }: CountOverlap) {
    const difference = counted - expected;
    const unrecordedDifference = difference - computeOverlap(difference, manualChange);
    const formatStock = (change: Quantity) =>
      formatQuantityWithUnit(Math.max(0, onHand + change), unit);
    return [
      { value: true, label: t('overlap.same', { stock: formatStock(unrecordedDifference) }) },
      { value: false, label: t('overlap.separate', { stock: formatStock(difference) }) },
    ];
  }

  return (
    <FormSheet
      form={form}
      title={t('overlap.title')}
      submitLabel={t('approved.confirm')}
      onClose={onClose}
    >
      <AppText color="muted">{t('overlap.body')}</AppText>
      {overlaps.map((overlap, index) => (
        <Stack key={overlap.lineId} gap="sm">
          <Divider />
          <AppText variant="strong">{overlap.name}</AppText>
          <AppText>{describeOverlap(overlap)}</AppText>
          <ChoiceField
            form={form}
            name={`decisions.${index}.isSameDifference`}
            label={t('overlap.question')}
            options={listOptions(overlap)}
          />
        </Stack>
      ))}
    </FormSheet>
  );
}
