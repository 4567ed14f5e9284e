import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  priceListDefinitionSchema,
  priceListsApi,
  type PriceList,
} from '@persiana/contracts/priceLists';
import { ChoiceField, FormSheet, RateField, SwitchField, TextField } from '@/components/forms';
import { PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import { PriceListField } from './PriceListField';

const KINDS = ['wholesale', 'custom'] as const;
const DIRECTIONS = ['discount', 'surcharge'] as const;

/** A phone's decimal keypad has no minus key, so the sign is a choice of its own. */
const formSchema = priceListDefinitionSchema
  .extend({ direction: z.enum(DIRECTIONS), adjustmentRate: z.int().min(0).nullable() })
  .transform(
    ({ direction, adjustmentRate, ...definition }): z.input<typeof priceListDefinitionSchema> => ({
      ...definition,
      adjustmentRate: (adjustmentRate ?? 0) * (direction === 'discount' ? -1 : 1),
    }),
  )
  .pipe(priceListDefinitionSchema);

function buildFormValues(priceList: Partial<PriceList> = {}): z.input<typeof formSchema> {
  const {
    name = '',
    kind,
    baseListId = null,
    adjustmentRate = 0,
    isForCounter = false,
  } = priceList;
  return {
    name,
    kind: kind === 'custom' ? 'custom' : 'wholesale',
    baseListId,
    direction: adjustmentRate > 0 ? 'surcharge' : 'discount',
    adjustmentRate: Math.abs(adjustmentRate) || null,
    isForCounter,
  };
}

interface PriceListSheetProps {
  /** Absent for a new list. */
  priceList?: PriceList;
  onClose(): void;
}

export function PriceListSheet({ priceList, onClose }: PriceListSheetProps) {
  const { t } = useTranslation('prices');
  const createList = useSendCommand(priceListsApi.createPriceList);
  const updateList = useSendCommand(priceListsApi.updatePriceList);
  const archiveList = useSendCommand(priceListsApi.archivePriceList);
  const form = useSchemaForm(formSchema, {
    defaultValues: buildFormValues(priceList),
    async onSubmit(definition) {
      if (priceList)
        await updateList({ ...definition, priceListId: priceList.id, version: priceList.version });
      else await createList(definition);
      showToast(t('lists.saved'));
      onClose();
    },
  });
  const removeList = useAction(async ({ id, name }: PriceList) => {
    const isConfirmed = await requestConfirmation({
      title: t('lists.removeTitle', { name }),
      message: t('lists.removeBody'),
      confirmLabel: t('lists.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await archiveList({ priceListId: id });
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={t(priceList ? 'lists.edit' : 'lists.add')}
      submitLabel={t('lists.submit')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('lists.name')} />
      <ChoiceField
        form={form}
        name="kind"
        label={t('lists.kind')}
        options={KINDS.map((value) => ({ value, label: t(`lists.kinds.${value}`) }))}
      />
      <PriceListField form={form} name="baseListId" label={t('lists.base')} />
      <ChoiceField
        form={form}
        name="direction"
        label={t('lists.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`lists.directions.${value}`) }))}
      />
      <RateField
        form={form}
        name="adjustmentRate"
        label={t('lists.rate')}
        hint={t('lists.rateHint')}
        isOptional
      />
      <SwitchField
        form={form}
        name="isForCounter"
        label={t('lists.isForCounter')}
        hint={t('lists.isForCounterHint')}
      />
      {priceList && (
        <PillButton
          variant="danger"
          icon="trash-outline"
          label={t('lists.remove')}
          loading={removeList.isPending}
          onPress={() => removeList.run(priceList)}
        />
      )}
    </FormSheet>
  );
}
