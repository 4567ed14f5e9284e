import type { JobHandler } from './jobs/job';
import { unlockAbandonedJobsJob } from './jobs/unlockAbandonedJobs';
import * as moduleList from './moduleList';
import type { ServerModule } from './serverModule';

const MODULES = Object.values<ServerModule>({ ...moduleList });

export const ROUTES = MODULES.flatMap((module) => module.routes ?? []);
export const ROUTER_FACTORIES = MODULES.flatMap((module) => module.createRouter ?? []);
export const JOB_HANDLERS: JobHandler[] = [
  ...MODULES.flatMap((module) => module.jobs ?? []),
  unlockAbandonedJobsJob,
];
export const INTEGRITY_CHECKS = MODULES.flatMap((module) => module.checks ?? []);
