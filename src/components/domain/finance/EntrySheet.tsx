import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { financeApi, type FinanceEntry } from '@persiana/contracts/finance';
import { ENTRY_CATEGORY_LABELS, ENTRY_KIND_LABELS } from '@persiana/domain/finance/entries';
import { DetailRow, MoneyRow, PillButton, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';
import { formatEntryDate, formatEntryMethod, renderVoidedTag } from './describeEntry';

export function EntrySheet({ entry, onClose }: { entry: FinanceEntry; onClose(): void }) {
  const { t } = useTranslation(['finance', 'common']);
  const sendVoid = useSendCommand(financeApi.voidEntry);
  const voidEntry = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('entries.voidTitle'),
      message: t('entries.voidBody'),
      confirmLabel: t('entries.voidConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendVoid({ entryId: entry.id });
    onClose();
  });
  return (
    <Sheet title={ENTRY_CATEGORY_LABELS[entry.category]} onClose={onClose}>
      {renderVoidedTag(entry)}
      <MoneyRow label={ENTRY_KIND_LABELS[entry.kind]} amount={entry.amount} variant="figure" />
      {entry.note ? <DetailRow label={t('entries.note')} value={entry.note} /> : null}
      <DetailRow label={t('entries.date')} value={formatEntryDate(entry)} />
      <DetailRow label={t('entries.method')} value={formatEntryMethod(entry)} />
      <DetailRow label={t('common:branch')} value={entry.branchName} />
      <DetailRow label={t('entries.author')} value={entry.userName} />
      {entry.registerId ? (
        <PillButton
          variant="secondary"
          label={t('entries.showRegister')}
          onPress={() => router.push(`/register/${entry.registerId}`)}
        />
      ) : null}
      {!entry.isVoided && (
        <PillButton
          variant="danger"
          label={t('entries.void')}
          loading={voidEntry.isPending}
          onPress={voidEntry.run}
        />
      )}
    </Sheet>
  );
}
