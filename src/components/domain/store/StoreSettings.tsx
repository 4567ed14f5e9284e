/** The store's settings, each with a summary and a sheet of its own. */
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STORE_PATH_PREFIX } from '@persiana/domain/store/addresses';
import { AppText, ListRow, Panel, RowPanel, Section } from '@/components/ui';
import type { EditableStore } from '@/hooks/store/useStoreDraft';
import { AddressSheet } from './AddressSheet';
import { BrandSheet } from './BrandSheet';
import { DeliverySheet } from './DeliverySheet';
import { DomainSheet, DomainTag } from './DomainSheet';
import { PaymentsSheet } from './PaymentsSheet';

const SETTINGS = [
  { key: 'brand', icon: 'color-palette-outline', Sheet: BrandSheet },
  { key: 'payments', icon: 'card-outline', Sheet: PaymentsSheet },
  { key: 'delivery', icon: 'bicycle-outline', Sheet: DeliverySheet },
  { key: 'address', icon: 'link-outline', Sheet: AddressSheet },
  { key: 'domain', icon: 'globe-outline', Sheet: DomainSheet },
] as const;

export function StoreSettings({ store }: { store: EditableStore }) {
  const { t } = useTranslation('store');
  const [opened, setOpened] = useState<(typeof SETTINGS)[number] | null>(null);
  const { draft, domain, messagingCallbackUrl } = store;

  const joinEnabled = (labels: (string | false)[]) =>
    compact(labels).join(' · ') || t('nothingEnabled');
  const summaries = {
    brand: draft.name,
    payments: joinEnabled([
      draft.acceptsPaymentOnPickup && t('payments.onPickup'),
      draft.transfer.isEnabled && t('payments.transfer'),
      draft.acceptsOnlinePayment && t('payments.online'),
    ]),
    delivery: joinEnabled([
      draft.pickupBranchIds.length > 0 && t('delivery.pickup'),
      draft.ownShipping.isEnabled && t('delivery.own'),
      draft.offersCarrier && t('delivery.carrier'),
    ]),
    address: `${STORE_PATH_PREFIX}/${draft.slug}`,
    domain: domain?.name ?? t('domain.none'),
  };

  return (
    <>
      <Section title={t('settings')}>
        <RowPanel>
          {SETTINGS.map((setting) => (
            <ListRow
              key={setting.key}
              icon={setting.icon}
              title={t(`${setting.key}.title`)}
              subtitle={summaries[setting.key]}
              status={
                setting.key === 'domain' && domain && <DomainTag isVerified={domain.isVerified} />
              }
              onPress={() => setOpened(setting)}
            />
          ))}
        </RowPanel>
      </Section>
      {messagingCallbackUrl ? (
        <Section title={t('messaging.title')}>
          <Panel gap="sm">
            <AppText variant="caption">{t('messaging.hint')}</AppText>
            <AppText selectable variant="number">
              {messagingCallbackUrl}
            </AppText>
          </Panel>
        </Section>
      ) : null}
      {opened && <opened.Sheet store={store} onClose={() => setOpened(null)} />}
    </>
  );
}
