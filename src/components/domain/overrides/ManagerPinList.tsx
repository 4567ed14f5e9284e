/** The other managers. An administrator can reset their PINs. */
import { useTranslation } from 'react-i18next';
import { overridesApi, type Manager } from '@persiana/contracts/overrides';
import { ListRow, PillButton, RowPanel, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission } from '@/hooks/useWorkspace';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export function ManagerPinList({ managers }: { managers: Manager[] }) {
  const { t } = useTranslation('overrides');
  const canReset = usePermission('team.manage');
  const resetPin = useSendCommand(overridesApi.resetPin);
  const reset = useAction(async ({ id, name }: Manager) => {
    const isConfirmed = await requestConfirmation({
      title: t('pin.resetTitle', { name }),
      message: t('pin.resetBody'),
      confirmLabel: t('pin.reset'),
      isDestructive: true,
    });
    if (isConfirmed) await resetPin({ managerId: id });
  });
  if (managers.length === 0) return null;
  return (
    <Section title={t('pin.others')}>
      <RowPanel>
        {managers.map((manager) => (
          <ListRow
            key={manager.id}
            icon="person-outline"
            title={manager.name}
            subtitle={t(manager.hasPin ? 'pin.isSet' : 'pin.isMissing')}
            trailing={
              canReset &&
              manager.hasPin && (
                <PillButton
                  variant="text"
                  label={t('pin.reset')}
                  onPress={() => reset.run(manager)}
                />
              )
            }
          />
        ))}
      </RowPanel>
    </Section>
  );
}
