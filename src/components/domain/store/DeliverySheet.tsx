import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_ZONE_COUNT, type StoreConfigInput } from '@persiana/contracts/storeConfig';
import {
  FormSheet,
  MoneyField,
  MultiChoiceField,
  SelectField,
  SwitchField,
  TextField,
} from '@/components/forms';
import { AppText, Columns, IconAction, Panel, PillButton, Row } from '@/components/ui';
import { useDraftForm, type StoreSheetProps } from '@/hooks/store/useDraftForm';
import type { AppForm } from '@/hooks/useSchemaForm';
import { useWorkspace } from '@/hooks/useWorkspace';

const POSTAL_CODE_FIELDS = ['firstPostalCode', 'lastPostalCode'] as const;

function OwnShippingFields({ form }: { form: AppForm<StoreConfigInput> }) {
  const { t } = useTranslation('store', { keyPrefix: 'delivery' });
  const zones = useFieldArray({ control: form.control, name: 'ownShipping.zones' });

  function addZone(): void {
    zones.append({ firstPostalCode: '', lastPostalCode: '', cost: 0 });
    form.clearErrors('ownShipping.isEnabled');
  }

  return (
    <>
      {zones.fields.map(({ id }, index) => (
        <Panel key={id} gap="xs" role="group" aria-label={t('zone', { number: index + 1 })}>
          <Row justify="space-between">
            <AppText variant="overline">{t('zone', { number: index + 1 })}</AppText>
            <IconAction
              variant="plain"
              color="bad"
              icon="trash-outline"
              label={t('removeZone', { number: index + 1 })}
              onPress={() => zones.remove(index)}
            />
          </Row>
          <Columns minWidth={120}>
            {POSTAL_CODE_FIELDS.map((name) => (
              <TextField
                key={name}
                form={form}
                name={`ownShipping.zones.${index}.${name}`}
                label={t(name)}
                inputMode="numeric"
                isNumeric
              />
            ))}
            <MoneyField form={form} name={`ownShipping.zones.${index}.cost`} label={t('cost')} />
          </Columns>
        </Panel>
      ))}
      {zones.fields.length < MAX_ZONE_COUNT && (
        <PillButton variant="secondary" icon="add" label={t('addZone')} onPress={addZone} />
      )}
      <MoneyField
        form={form}
        name="ownShipping.freeThreshold"
        label={t('freeThreshold')}
        isOptional
      />
    </>
  );
}

export function DeliverySheet(props: StoreSheetProps) {
  const { t } = useTranslation('store');
  const { branchId, pickupBranchIds } = props.store.draft;
  // An archived branch that the draft still names is listed, so that it can be replaced.
  const branches = useWorkspace().branches.filter(
    ({ id, isArchived }) => !isArchived || id === branchId || pickupBranchIds.includes(id),
  );
  const branchOptions = branches.map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
  }));
  const form = useDraftForm(props);
  const hasOwnShipping = useWatch({ control: form.control, name: 'ownShipping.isEnabled' });
  return (
    <FormSheet form={form} title={t('delivery.title')} onClose={props.onClose}>
      <MultiChoiceField
        form={form}
        name="pickupBranchIds"
        label={t('delivery.pickup')}
        hint={t('delivery.pickupHint')}
        options={branchOptions}
      />
      {branches.length > 1 && (
        <SelectField
          form={form}
          name="branchId"
          label={t('delivery.branch')}
          hint={t('delivery.branchHint')}
          options={branchOptions}
        />
      )}
      <SwitchField
        form={form}
        name="offersCarrier"
        label={t('delivery.carrier')}
        hint={t(props.store.isCarrierConnected ? 'delivery.carrierHint' : 'notConnected')}
      />
      <SwitchField
        form={form}
        name="ownShipping.isEnabled"
        label={t('delivery.own')}
        hint={t('delivery.ownHint')}
      />
      {hasOwnShipping && <OwnShippingFields form={form} />}
    </FormSheet>
  );
}
