/** The state of one outside service, and the business's credential for it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CONNECTION_ROLE_LABELS,
  connectionsApi,
  type Connection,
  type ConnectionRole,
} from '@persiana/contracts/connections';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { FormSheet, TextField } from '@/components/forms';
import { AppText, Columns, Notice, Panel, PillButton, Row, StatusTag } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<Connection['status'], Tone> = {
  connected: 'good',
  needsCredential: 'caution',
  noGateway: 'neutral',
};

function CredentialSheet({ role, onClose }: { role: ConnectionRole; onClose(): void }) {
  const { t } = useTranslation('taxSettings');
  const form = useApiForm(connectionsApi.saveCredential, {
    defaultValues: { role, credential: '' },
    onSuccess() {
      showToast(t('connections.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={CONNECTION_ROLE_LABELS[role]} onClose={onClose}>
      <TextField
        form={form}
        name="credential"
        label={t('connections.credential')}
        hint={t('connections.credentialHint')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        submitsOnEnter
      />
    </FormSheet>
  );
}

export function ConnectionPanel({ connection }: { connection: Connection }) {
  const { t } = useTranslation('taxSettings');
  const { role, status, hasCredential } = connection;
  const isConnected = status === 'connected';
  const [isEditing, setIsEditing] = useState(false);
  const [testResult, setTestResult] = useState<{ problem: string | null }>();
  const sendTest = useSendCommand(taxSettingsApi.testTaxConnection);
  const sendRemoval = useSendCommand(connectionsApi.removeCredential);

  const testConnection = useAction(async () => setTestResult(await sendTest({})));
  const removeCredential = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('connections.removeTitle'),
      message: t(`connections.whenDisconnected.${role}`),
      confirmLabel: t('connections.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await sendRemoval({ role });
  });

  function editCredential(): void {
    setTestResult(undefined);
    setIsEditing(true);
  }

  return (
    <Panel role="group" aria-label={CONNECTION_ROLE_LABELS[role]}>
      <Row wrap justify="space-between">
        <AppText variant="heading">{CONNECTION_ROLE_LABELS[role]}</AppText>
        <StatusTag tone={STATUS_TONES[status]} label={t(`connections.status.${status}`)} />
      </Row>
      <AppText color="muted">
        {t(`connections.${isConnected ? 'whenConnected' : 'whenDisconnected'}.${role}`)}
      </AppText>
      {isConnected && testResult && (
        <Notice
          tone={testResult.problem ? 'bad' : 'good'}
          message={testResult.problem ?? t('connections.testPassed')}
        />
      )}
      {status === 'noGateway' ? (
        <Notice tone="neutral" icon="information-circle" message={t('connections.noGateway')} />
      ) : (
        <Columns minWidth={180} gap="sm">
          {role === 'tax' && isConnected && (
            <PillButton
              variant="secondary"
              label={t('connections.test')}
              loading={testConnection.isPending}
              onPress={testConnection.run}
            />
          )}
          <PillButton
            variant="secondary"
            label={t(hasCredential ? 'connections.replace' : 'connections.enter')}
            onPress={editCredential}
          />
          {hasCredential && (
            <PillButton
              variant="danger"
              label={t('connections.remove')}
              onPress={removeCredential.run}
            />
          )}
        </Columns>
      )}
      {isEditing && <CredentialSheet role={role} onClose={() => setIsEditing(false)} />}
    </Panel>
  );
}
