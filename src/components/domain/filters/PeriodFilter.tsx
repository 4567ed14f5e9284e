/** The period chips above a report or a history. */
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { periodSchema, type Period } from '@persiana/contracts/core/period';
import { getPresetPeriod, PERIOD_PRESETS, type PeriodPreset } from '@persiana/domain/periods';
import { formatDate } from '@persiana/domain/time';
import { DateField, FormSheet } from '@/components/forms';
import { ChoiceChips, Columns } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface PeriodFilterProps {
  value: Period;
  onChange(period: Period): void;
}

function CustomPeriodSheet({ value, onChange, onClose }: PeriodFilterProps & { onClose(): void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(periodSchema, {
    defaultValues: value,
    onSubmit(period) {
      onChange(period);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('period.custom')}
      submitLabel={t('period.apply')}
      onClose={onClose}
    >
      <Columns minWidth={140}>
        <DateField form={form} name="from" label={t('period.from')} />
        <DateField form={form} name="to" label={t('period.to')} submitsOnEnter />
      </Columns>
    </FormSheet>
  );
}

export function PeriodFilter({ value, onChange }: PeriodFilterProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  // Two presets can cover the same days, such as "today" and "this month" on the first.
  const [lastPreset, setLastPreset] = useState<PeriodPreset>('today');
  const preset = [lastPreset, ...PERIOD_PRESETS].find((name) =>
    isEqual(getPresetPeriod(name), value),
  );
  const customLabel = preset
    ? t('period.custom')
    : `${formatDate(value.from)} – ${formatDate(value.to)}`;

  const customOption = { value: null, label: customLabel };
  const presetOptions = PERIOD_PRESETS.map((name) => ({ value: name, label: t(`period.${name}`) }));

  function selectPreset(name: PeriodPreset | null): void {
    if (name === null) return setIsEditing(true);
    setLastPreset(name);
    onChange(getPresetPeriod(name));
  }

  return (
    <>
      <ChoiceChips
        scrolls
        label={t('period.label')}
        value={preset ?? null}
        onChange={selectPreset}
        // A custom period goes first, where a phone shows it without scrolling.
        options={preset ? [...presetOptions, customOption] : [customOption, ...presetOptions]}
      />
      {isEditing && (
        <CustomPeriodSheet value={value} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
