import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { repricingRequestSchema, repricingsApi } from '@persiana/contracts/repricings';
import {
  RepricingPreviewSheet,
  type PreviewedRepricing,
} from '@/components/domain/prices/RepricingPreviewSheet';
import { RepricingRuleSection } from '@/components/domain/prices/RepricingRuleSection';
import { GroupSelectors } from '@/components/domain/products/GroupSelectors';
import { FormPage } from '@/components/forms';
import { Panel, Section } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { callApi } from '@/services/api/callApi';

export default function RepriceScreen() {
  const { t } = useTranslation('prices');
  const [previewed, setPreviewed] = useState<PreviewedRepricing | null>(null);
  const form = useSchemaForm(repricingRequestSchema, {
    defaultValues: {
      selection: {},
      priceListId: null,
      includesOtherLists: true,
      rule: { method: 'raise', roundingStep: 100, roundingMode: 'up' },
    },
    async onSubmit(request) {
      setPreviewed({ request, preview: await callApi(repricingsApi.previewRepricing, request) });
    },
  });
  const selection = useWatch({ control: form.control, name: 'selection' }) ?? {};

  return (
    <FormPage
      form={form}
      title={t('reprice.title')}
      parent="/prices"
      permission="prices.edit"
      submitLabel={t('reprice.submit')}
    >
      <Section title={t('reprice.selection')}>
        <Panel>
          <GroupSelectors
            selection={selection}
            onChange={(value) => form.setValue('selection', value)}
          />
        </Panel>
      </Section>
      <RepricingRuleSection form={form} />
      {previewed && <RepricingPreviewSheet {...previewed} onClose={() => setPreviewed(null)} />}
    </FormPage>
  );
}
