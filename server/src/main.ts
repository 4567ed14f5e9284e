import { createCardTerminalClient } from './integrations/cardTerminal';
import { createDnsDomainVerifier } from './integrations/domainVerifier';
import { createGatewayConnector } from './integrations/gateway';
import { createMessagingClient } from './integrations/messaging';
import { createShippingCarrierClient } from './integrations/shippingCarrier';
import { createSmtpMailer } from './integrations/smtpMailer';
import { createStorePaymentsClient } from './integrations/storePayments';
import { createTaxAuthorityClient } from './integrations/taxAuthority';
import { createLogger } from './logger';
import { runEntryPoint, stopOnSignal } from './runEntryPoint';
import { parseProductionSettings } from './settings';
import { startServer } from './startServer';

runEntryPoint(async () => {
  const settings = parseProductionSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    logger,
    services: {
      mail: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      domain: createDnsDomainVerifier(),
      connectors: {
        tax: createGatewayConnector(settings.TAX_GATEWAY_URL, createTaxAuthorityClient),
        terminal: createGatewayConnector(settings.TERMINAL_GATEWAY_URL, createCardTerminalClient),
        payments: createGatewayConnector(settings.PAYMENTS_GATEWAY_URL, createStorePaymentsClient),
        shipping: createGatewayConnector(
          settings.SHIPPING_GATEWAY_URL,
          createShippingCarrierClient,
        ),
        messaging: createGatewayConnector(settings.MESSAGING_GATEWAY_URL, createMessagingClient),
      },
    },
  });
  logger.info({ port: server.port }, 'listening');
  stopOnSignal(server.stop);
});
