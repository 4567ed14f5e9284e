import { useTranslation } from 'react-i18next';
import { connectionsApi } from '@persiana/contracts/connections';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { formatCuit } from '@persiana/domain/tax/cuit';
import { ConnectionPanel } from '@/components/domain/taxSettings/ConnectionPanel';
import {
  FiscalDataSection,
  PointsOfSaleSection,
  RegulationSection,
} from '@/components/domain/taxSettings/TaxSettingsSections';
import { FormPage } from '@/components/forms';
import { QueryView, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/useFeedbackStore';

export default function TaxSettingsScreen() {
  const { t } = useTranslation('taxSettings');
  const { business, activeBranches } = useWorkspace();
  const connections = useApiQuery(
    connectionsApi.listConnections,
    {},
    { enabled: usePermission('business.manage') },
  );
  const form = useApiForm(taxSettingsApi.updateTaxSettings, {
    defaultValues: {
      ...business,
      cuit: formatCuit(business.cuit),
      branches: activeBranches.map(({ id, posNumber }) => ({
        id,
        posNumber: posNumber === business.posNumber ? null : posNumber,
      })),
    },
    // The screen stays open, because connecting is the next step after answering the questions.
    onSuccess(_output, { version }) {
      form.setValue('version', version + 1);
      showToast(t('saved'));
    },
  });
  return (
    <FormPage form={form} title={t('title')} parent="/settings" permission="business.manage">
      <FiscalDataSection form={form} />
      <PointsOfSaleSection form={form} />
      <RegulationSection form={form} />
      <Section title={t('connection')}>
        <QueryView query={connections}>
          {({ items }) =>
            items
              .filter(({ role }) => role === 'tax')
              .map((connection) => (
                <ConnectionPanel key={connection.role} connection={connection} />
              ))
          }
        </QueryView>
      </Section>
    </FormPage>
  );
}
