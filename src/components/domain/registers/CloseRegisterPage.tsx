import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ShiftDetail } from '@persiana/contracts/registers';
import { PAYMENT_LABELS } from '@persiana/domain/sales/payments';
import { FormPage, MoneyField, TextField } from '@/components/forms';
import { Columns, MoneyRow, Notice, Panel, Section } from '@/components/ui';
import { NON_CASH_METHODS, useCloseRegisterForm } from '@/hooks/registers/useCloseRegisterForm';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { BanknoteCounter } from './BanknoteCounter';
import { DifferenceRow } from './shiftTags';

export function CloseRegisterPage({ shift }: { shift: ShiftDetail }) {
  const { t } = useTranslation('registers');
  const form = useCloseRegisterForm(shift, () => router.dismissTo(`/register/${shift.id}`));
  const isOnline = useConnectionStore((state) => state.isOnline);
  const counts = useWatch({ control: form.control, name: 'counted' });

  function setCountedCash(total: number): void {
    form.setValue('counted.cash', total, { shouldDirty: true, shouldValidate: true });
  }

  function renderMethod(method: keyof typeof counts) {
    const expected = shift.expected[method] ?? 0;
    const difference = (counts[method] ?? NaN) - expected;
    return (
      <Section key={method} title={PAYMENT_LABELS[method]}>
        <Panel>
          <MoneyRow label={t('expected')} amount={expected} />
          <MoneyField form={form} name={`counted.${method}`} label={t(`close.counted.${method}`)} />
          {method === 'cash' && <BanknoteCounter onCount={setCountedCash} />}
          {!Number.isNaN(difference) && <DifferenceRow difference={difference} />}
        </Panel>
      </Section>
    );
  }

  function renderMethodColumns(methods: (keyof typeof counts)[]) {
    if (methods.length === 0) return null;
    return (
      <Columns minWidth={300} gap="lg">
        {methods.map(renderMethod)}
      </Columns>
    );
  }

  // Unused methods go last, so that they do not push the note out of view on a phone.
  const [usedMethods, unusedMethods] = partition(
    NON_CASH_METHODS,
    (method) => method in shift.expected,
  );
  return (
    <FormPage
      form={form}
      title={t('close.title')}
      subtitle={`${shift.userName} · ${shift.branchName}`}
      parent="/register"
      submitLabel={t('close.submit')}
    >
      {!isOnline && (
        <Notice tone="caution" icon="cloud-offline-outline" message={t('close.offline')} />
      )}
      {renderMethod('cash')}
      {renderMethodColumns(usedMethods)}
      <Panel>
        <TextField
          form={form}
          name="note"
          label={t('close.note')}
          hint={t('close.noteHint')}
          multiline
        />
      </Panel>
      {renderMethodColumns(unusedMethods.filter((method) => method !== 'online'))}
    </FormPage>
  );
}
