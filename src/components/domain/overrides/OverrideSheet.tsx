/** Asks a manager for their PIN on another user's device. */
import { useTranslation } from 'react-i18next';
import { overridesApi, type Manager } from '@persiana/contracts/overrides';
import {
  formatOverrideActions,
  type OverrideAction,
} from '@persiana/domain/overrides/overrideActions';
import { ChoiceField, FormFooter } from '@/components/forms';
import { ListRow, MessageView, Notice, QueryView, RowPanel, Sheet } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { callApi } from '@/services/api/callApi';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { PinField } from './PinField';

export interface OverrideRequest {
  branchId: string;
  actions: OverrideAction[];
  /** The amounts that the manager is agreeing to. It is kept in the audit log. */
  detail?: string;
}

interface OverrideSheetProps {
  request: OverrideRequest;
  onGrant(overrideId: string): void;
  onClose(): void;
}

type PinFormProps = Omit<OverrideSheetProps, 'onClose'> & { managers: Manager[] };

function PinForm({ request, managers, onGrant }: PinFormProps) {
  const { t } = useTranslation('overrides');
  const form = useSchemaForm(overridesApi.grantOverride.input, {
    defaultValues: { ...request, managerId: managers[0]?.id, pin: '' },
    async onSubmit(input): Promise<void> {
      try {
        onGrant((await callApi(overridesApi.grantOverride, input)).overrideId);
      } finally {
        // A masked PIN cannot be corrected, and must not stay on a device that is somebody else's.
        form.setValue('pin', '');
      }
    },
  });
  return (
    <>
      <ChoiceField
        form={form}
        name="managerId"
        label={t('request.manager')}
        options={managers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <PinField form={form} name="pin" label={t('request.pin')} autoFocus submitsOnEnter />
      <FormFooter form={form} submitLabel={t('request.submit')} />
    </>
  );
}

export function OverrideSheet({ request, onGrant, onClose }: OverrideSheetProps) {
  const { t } = useTranslation('overrides');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const query = useApiQuery(overridesApi.listManagers, { branchId: request.branchId });

  function renderForm(managers: Manager[]) {
    if (managers.length > 0) {
      return <PinForm request={request} managers={managers} onGrant={onGrant} />;
    }
    return (
      <MessageView
        icon="keypad-outline"
        title={t('request.noManagers.title')}
        body={t('request.noManagers.body')}
      />
    );
  }

  return (
    <Sheet isNarrow title={t('request.title')} onClose={onClose}>
      <RowPanel>
        <ListRow
          icon="shield-checkmark-outline"
          title={formatOverrideActions(request.actions)}
          subtitle={request.detail}
        />
      </RowPanel>
      {isOnline ? (
        <QueryView query={query}>
          {({ managers }) => renderForm(managers.filter((manager) => manager.hasPin))}
        </QueryView>
      ) : (
        <Notice tone="caution" icon="cloud-offline-outline" message={t('request.offline')} />
      )}
    </Sheet>
  );
}
