import type { Pool } from 'pg';
import type { Services } from '@persiana/server/integrations/services';
import { createCardTerminalStandIn } from './cardTerminal';
import { createDomainVerifierStandIn } from './domainVerifier';
import { createMessagingStandIn } from './messaging';
import { createShippingCarrierStandIn } from './shippingCarrier';
import { createStorePaymentsStandIn } from './storePayments';
import { createMailStandIn } from './mail';
import { createRecordStore, createRecordTable } from './recordStore';
import { StandInSwitch } from './standIn';
import { createTaxAuthorityStandIn } from './taxAuthority';

export type StandIns = Awaited<ReturnType<typeof createStandIns>>;

/** Every outside service, replaced by a local stand-in that needs no credential. */
export async function createStandIns(pool: Pool, timeoutMs: number) {
  await createRecordTable(pool);
  const switches = {
    mail: new StandInSwitch('mail', timeoutMs),
    tax: new StandInSwitch('tax', timeoutMs),
    terminal: new StandInSwitch('terminal', timeoutMs),
    payments: new StandInSwitch('payments', timeoutMs),
    shipping: new StandInSwitch('shipping', timeoutMs),
    messaging: new StandInSwitch('messaging', timeoutMs),
    domain: new StandInSwitch('domain', timeoutMs),
  };
  const mailbox = createMailStandIn(switches.mail);
  const tax = createTaxAuthorityStandIn(switches.tax, createRecordStore(pool, 'tax'));
  const terminal = createCardTerminalStandIn(
    switches.terminal,
    createRecordStore(pool, 'terminal'),
  );
  const payments = createStorePaymentsStandIn(
    switches.payments,
    createRecordStore(pool, 'payments'),
  );
  const shipping = createShippingCarrierStandIn(
    switches.shipping,
    createRecordStore(pool, 'shipping'),
  );
  const messaging = createMessagingStandIn(
    switches.messaging,
    createRecordStore(pool, 'messaging'),
  );
  const domain = createDomainVerifierStandIn(switches.domain, createRecordStore(pool, 'domain'));

  const services: Services = {
    mail: mailbox,
    domain,
    connectors: {
      tax: () => tax,
      terminal: () => terminal,
      payments: () => payments,
      shipping: () => shipping,
      messaging: () => messaging,
    },
  };
  return { services, switches, mailbox, tax, terminal, payments, shipping, messaging, domain };
}
