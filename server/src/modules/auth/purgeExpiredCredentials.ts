import { Op } from 'sequelize';
import { queryRows } from '../../db/scope';
import { sql } from '../../db/sql';
import type { JobHandler } from '../../jobs/job';
import { SignInCode, UserSession } from './models';

export const purgeExpiredCredentialsJob: JobHandler = {
  name: 'purgeExpiredCredentials',
  schedule: '17 * * * *',
  async run({ sequelize }) {
    const where = { expiresAt: { [Op.lt]: new Date() } };
    await SignInCode.destroy({ where });
    await UserSession.destroy({ where });
    await queryRows(sequelize, sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
  },
};
