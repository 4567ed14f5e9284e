import { createDnsDomainVerifier } from './integrations/domainVerifier';
import { createGatewayConnector } from './integrations/gateway';
import { createSmtpMailer } from './integrations/smtpMailer';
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
        terminal: () => null,
        payments: () => null,
        shipping: () => null,
        messaging: () => null,
      },
    },
  });
  logger.info({ port: server.port }, 'listening');
  stopOnSignal(server.stop);
});
