import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { EventBus } from './events/eventBus';
import type { Services } from './integrations/services';
import type { Settings } from './settings';

/** What one server process is built from. */
export interface Runtime {
  settings: Settings;
  /** Where this server is reached from outside, with no trailing slash. */
  publicUrl: string;
  services: Services;
  logger: Logger;
  sequelize: Sequelize;
  /** For the job runner and rate limits, which must not wait for a connection that a request holds. */
  auxiliaryPool: Pool;
  events: EventBus;
}
