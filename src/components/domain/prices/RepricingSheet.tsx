/** A past bulk price change, from which it is undone or its labels are printed. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { repricingsApi, type Repricing } from '@persiana/contracts/repricings';
import { formatDateTime } from '@persiana/domain/time';
import { DetailRow, Panel, PillButton, Sheet, StatusTag } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import { describeRoundingStep, describeRule, describeScope } from './repricingText';

export function RepricingTag({ repricing }: { repricing: Repricing }) {
  const { t } = useTranslation('prices');
  return repricing.undoneAt ? (
    <StatusTag tone="neutral" icon="arrow-undo" label={t('history.undone')} />
  ) : (
    <StatusTag tone="good" label={t('history.applied')} />
  );
}

interface RepricingSheetProps {
  repricing: Repricing;
  onClose(): void;
}

export function RepricingSheet({ repricing, onClose }: RepricingSheetProps) {
  const { t } = useTranslation(['prices', 'products']);
  const sendUndo = useSendCommand(repricingsApi.undoRepricing);
  const undoRepricing = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('undo.title'),
      message: t('undo.body'),
      confirmLabel: t('undo.confirm'),
    });
    if (!isConfirmed) return;
    const { restoredCount, skippedCount } = await sendUndo({ repricingId: repricing.id });
    const skipped = skippedCount > 0 ? ` ${t('undo.skipped', { count: skippedCount })}` : '';
    showToast(t('undo.done', { count: restoredCount }) + skipped);
    onClose();
  });

  function openLabels(): void {
    onClose();
    router.push(`/products/labels?repricingId=${repricing.id}`);
  }

  return (
    <Sheet title={describeRule(repricing.rule)} onClose={onClose}>
      <Panel>
        <DetailRow
          label={t('history.columns.status')}
          value={<RepricingTag repricing={repricing} />}
        />
        <DetailRow label={t('history.columns.scope')} value={describeScope(repricing)} />
        <DetailRow
          label={t('history.columns.count')}
          value={t('history.priceCount', { count: repricing.changeCount })}
        />
        <DetailRow
          label={t('reprice.rounding')}
          value={describeRoundingStep(repricing.rule.roundingStep)}
        />
        <DetailRow label={t('history.columns.date')} value={formatDateTime(repricing.appliedAt)} />
        <DetailRow label={t('history.user')} value={repricing.userName} />
      </Panel>
      <PillButton icon="print-outline" label={t('products:labels.open')} onPress={openLabels} />
      {!repricing.undoneAt && (
        <PillButton
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('undo.action')}
          loading={undoRepricing.isPending}
          onPress={undoRepricing.run}
        />
      )}
    </Sheet>
  );
}
