import type { Pool } from 'pg';
import type { Services } from '@persiana/server/integrations/services';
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
  };
  const mailbox = createMailStandIn(switches.mail);
  const tax = createTaxAuthorityStandIn(switches.tax, createRecordStore(pool, 'tax'));

  const services: Services = {
    mail: mailbox,
    connectors: {
      tax: () => tax,
    },
  };
  return { services, switches, mailbox };
}
