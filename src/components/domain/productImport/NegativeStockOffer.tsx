/** After a list with no stock, nothing can be sold until stock is loaded or negative stock allowed. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi } from '@persiana/contracts/business';
import { AppText, Panel, Section, SwitchRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';

export function NegativeStockOffer() {
  const { t } = useTranslation('productImport');
  const { business } = useWorkspace();
  const canManage = usePermission('business.manage');
  // Read once, so that the offer stays on screen after the switch is turned on.
  const [wasAllowed] = useState(business.allowsNegativeStock);
  const sendPolicy = useSendCommand(businessApi.setNegativeStockPolicy);
  const setPolicy = useAction((allowsNegativeStock: boolean) =>
    sendPolicy({ allowsNegativeStock }),
  );
  if (wasAllowed) return null;
  return (
    <Section title={t('negativeStock.title')}>
      <Panel>
        <AppText>{t(canManage ? 'negativeStock.body' : 'negativeStock.managerBody')}</AppText>
        {canManage && (
          <SwitchRow
            label={t('negativeStock.label')}
            hint={t('negativeStock.hint')}
            value={business.allowsNegativeStock}
            disabled={setPolicy.isPending}
            onChange={setPolicy.run}
          />
        )}
      </Panel>
    </Section>
  );
}
