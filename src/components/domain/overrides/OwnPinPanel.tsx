import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { overridesApi, PIN_LENGTH } from '@persiana/contracts/overrides';
import { FormSheet } from '@/components/forms';
import { AppText, Panel, PillButton, Row, StatusTag } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';
import { PinField } from './PinField';

function NewPinSheet({ title, onClose }: { title: string; onClose(): void }) {
  const { t } = useTranslation('overrides');
  const form = useApiForm(overridesApi.setPin, {
    defaultValues: { pin: '', repeatedPin: '' },
    onSuccess() {
      showToast(t('pin.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <PinField
        form={form}
        name="pin"
        label={t('pin.newPin')}
        hint={t('pin.hint', { length: PIN_LENGTH })}
        autoFocus
      />
      <PinField form={form} name="repeatedPin" label={t('pin.repeatedPin')} submitsOnEnter />
    </FormSheet>
  );
}

export function OwnPinPanel({ hasPin }: { hasPin: boolean }) {
  const { t } = useTranslation('overrides');
  const [isEditing, setIsEditing] = useState(false);
  const actionLabel = t(hasPin ? 'pin.change' : 'pin.create');
  return (
    <Panel>
      <Row justify="space-between">
        <AppText variant="heading">{t('pin.own')}</AppText>
        <StatusTag
          tone={hasPin ? 'good' : 'caution'}
          label={t(hasPin ? 'pin.isSet' : 'pin.isMissing')}
        />
      </Row>
      <AppText color="muted">{t('pin.purpose')}</AppText>
      <PillButton icon="keypad-outline" label={actionLabel} onPress={() => setIsEditing(true)} />
      {isEditing && <NewPinSheet title={actionLabel} onClose={() => setIsEditing(false)} />}
    </Panel>
  );
}
