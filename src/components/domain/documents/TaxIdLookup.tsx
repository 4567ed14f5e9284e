/** Goes under a CUIT field, and fetches that taxpayer's data from the tax authority. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { taxSettingsApi, type Taxpayer } from '@persiana/contracts/taxSettings';
import { findCuitError, normalizeCuit } from '@persiana/domain/tax/cuit';
import { VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { Notice, PillButton, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { callApi } from '@/services/api/callApi';
import { useConnectionStore } from '@/stores/useConnectionStore';
import type { Tone } from '@/theme';

interface TaxIdLookupProps {
  /** The text of the CUIT field, as typed. */
  cuit: string | null | undefined;
  onFound(taxpayer: Taxpayer): void;
}

export function TaxIdLookup({ cuit: typedCuit, onFound }: TaxIdLookupProps) {
  const { t } = useTranslation('documents');
  const isOnline = useConnectionStore((state) => state.isOnline);
  const cuit = normalizeCuit(typedCuit ?? '');
  const [outcome, setOutcome] = useState<{ cuit: string; tone: Tone; message: string }>();

  const lookup = useAction(async () => {
    const cuitError = findCuitError(cuit);
    if (cuitError) return setOutcome({ cuit, tone: 'bad', message: cuitError });
    const result = await callApi(taxSettingsApi.lookupTaxId, { cuit });
    if (result.status !== 'found') {
      return setOutcome({ cuit, tone: 'caution', message: t(`lookup.${result.status}`) });
    }
    const { name, vatCondition } = result.taxpayer;
    const message = t('lookup.found', { name, condition: VAT_CONDITION_LABELS[vatCondition] });
    setOutcome({ cuit, tone: 'good', message });
    onFound(result.taxpayer);
  });

  if (!isOnline)
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('lookup.offline')} />;
  return (
    <Stack gap="sm">
      <PillButton
        variant="secondary"
        icon="search"
        label={t('lookup.action')}
        loading={lookup.isPending}
        onPress={lookup.run}
      />
      {outcome?.cuit === cuit && <Notice tone={outcome.tone} message={outcome.message} />}
    </Stack>
  );
}
