import { useTranslation } from 'react-i18next';
import { authApi } from '@persiana/contracts/auth';
import { formatDateTime } from '@persiana/domain/time';
import { IconAction, ListRow, Page, QueryView, RowPanel, StatusTag } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation } from '@/stores/useFeedbackStore';

export default function SessionsScreen() {
  const { t } = useTranslation('settings');
  const query = useApiQuery(authApi.listSessions, {});
  const revokeSession = useSendCommand(authApi.revokeSession);
  const endSession = useAction(async (sessionId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('sessions.endTitle'),
      message: t('sessions.endBody'),
      confirmLabel: t('sessions.endConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeSession({ sessionId });
  });
  return (
    <Page isNarrow title={t('links.sessions.title')} parent="/settings">
      <QueryView query={query}>
        {({ items }) => (
          <RowPanel>
            {items.map(({ id, device, createdAt, isCurrent }) => (
              <ListRow
                key={id}
                title={device}
                subtitle={t('sessions.signedInAt', { time: formatDateTime(createdAt) })}
                status={isCurrent && <StatusTag tone="good" label={t('sessions.current')} />}
                trailing={
                  !isCurrent && (
                    <IconAction
                      icon="log-out-outline"
                      label={t('sessions.end', { device })}
                      onPress={() => endSession.run(id)}
                    />
                  )
                }
              />
            ))}
          </RowPanel>
        )}
      </QueryView>
    </Page>
  );
}
