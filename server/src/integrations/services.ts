import type { CardTerminal } from './cardTerminal';
import type { DomainVerifier } from './domainVerifier';
import type { Mailer } from './mailer';
import type { Messaging } from './messaging';
import type { ShippingCarrier } from './shippingCarrier';
import type { StorePayments } from './storePayments';
import type { TaxAuthority } from './taxAuthority';

/** The outside services that each business connects to with a credential of its own. */
export interface Integrations {
  tax: TaxAuthority;
  terminal: CardTerminal;
  payments: StorePayments;
  shipping: ShippingCarrier;
  messaging: Messaging;
}

export type IntegrationRole = keyof Integrations;

/** Binds a service to a business's credential. Null means that the business is not connected. */
export type Connectors = {
  [Role in IntegrationRole]: (credential: string | null) => Integrations[Role] | null;
};

export interface Services {
  mail: Mailer;
  domain: DomainVerifier;
  connectors: Connectors;
}
