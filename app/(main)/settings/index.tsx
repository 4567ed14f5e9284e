import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dataExportApi } from '@persiana/contracts/dataExport';
import { ListRow, Page, RowPanel, Section, type IconName } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePermission } from '@/hooks/useWorkspace';
import type { settings } from '@/i18n/es';
import { callApi } from '@/services/api/callApi';
import { getServerUrl } from '@/services/api/serverUrl';
import { openDownload } from '@/services/settings/openDownload';

function SettingsLink({ name, icon }: { name: keyof typeof settings.links; icon: IconName }) {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      icon={icon}
      title={t(`links.${name}.title`)}
      subtitle={t(`links.${name}.hint`)}
      onPress={() => router.push(`/settings/${name}`)}
    />
  );
}

export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  const canManageBusiness = usePermission('business.manage');
  const canOverride = usePermission('sales.override');
  const downloadData = useAction(async () => {
    const { path } = await callApi(dataExportApi.createExportLink, {});
    await openDownload(getServerUrl() + path);
  });
  return (
    <Page isNarrow title={t('title')} parent="/more">
      {canManageBusiness && (
        <Section title={t('businessSection')}>
          <RowPanel>
            <SettingsLink name="business" icon="business-outline" />
            <SettingsLink name="branches" icon="storefront-outline" />
            <SettingsLink name="tax" icon="document-text-outline" />
            <SettingsLink name="counter" icon="card-outline" />
            <SettingsLink name="connections" icon="link-outline" />
            <ListRow
              icon="download-outline"
              title={t('dataExport.title')}
              subtitle={t('dataExport.hint')}
              onPress={downloadData.run}
            />
          </RowPanel>
        </Section>
      )}
      <Section title={t('accountSection')}>
        <RowPanel>
          {canOverride && <SettingsLink name="pin" icon="keypad-outline" />}
          <SettingsLink name="sessions" icon="phone-portrait-outline" />
        </RowPanel>
      </Section>
    </Page>
  );
}
