import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { OrderDetail } from '@persiana/contracts/orders';
import { formatDeliveryAddress, formatDeliveryMethod } from '@persiana/domain/orders/order';
import { IconAction, ListRow, RowPanel, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';

export function OrderCustomerSection({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const { contact, customerId, delivery, trackingCode, note } = order;
  const openLink = useAction((url: string) => Linking.openURL(url));
  const dialNumber = contact.phone?.replace(/[^\d+]/g, '');
  return (
    <Section title={t('detail.customer')}>
      <RowPanel>
        <ListRow
          icon="person-outline"
          title={contact.name}
          subtitle={contact.email}
          onPress={customerId ? () => router.push(`/customers/${customerId}`) : undefined}
          trailing={
            contact.email ? (
              <IconAction
                icon="mail-outline"
                label={t('detail.write')}
                onPress={() => openLink.run(`mailto:${contact.email}`)}
              />
            ) : null
          }
        />
        {contact.phone ? (
          <ListRow
            icon="phone-portrait-outline"
            title={contact.phone}
            trailing={
              <>
                <IconAction
                  icon="chatbubble-outline"
                  label={t('detail.sendStatus')}
                  onPress={() =>
                    openLink.run(
                      `sms:${dialNumber}?body=${encodeURIComponent(order.statusMessage)}`,
                    )
                  }
                />
                <IconAction
                  icon="call-outline"
                  label={t('detail.call')}
                  onPress={() => openLink.run(`tel:${dialNumber}`)}
                />
              </>
            }
          />
        ) : null}
        {order.lines.length > 0 && (
          <ListRow
            icon={delivery.method === 'pickup' ? 'bag-handle-outline' : 'location-outline'}
            title={formatDeliveryMethod(delivery)}
            subtitle={formatDeliveryAddress(delivery)}
          />
        )}
        {delivery.recipient && (
          <ListRow
            icon="paper-plane-outline"
            title={t('detail.recipient', { name: delivery.recipient.name })}
            subtitle={delivery.recipient.phone}
          />
        )}
        {trackingCode ? (
          <ListRow
            icon="barcode-outline"
            title={t('detail.trackingCode', { code: trackingCode })}
            subtitle={order.carrierStatus}
          />
        ) : null}
        {note ? <ListRow icon="reader-outline" title={t('detail.note')} subtitle={note} /> : null}
      </RowPanel>
    </Section>
  );
}
