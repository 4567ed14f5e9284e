import type { Sql } from './db/sql';
import type { Route } from './http/route';
import type { JobHandler } from './jobs/job';

/** Recomputes a derived figure from its ledger. Each row that `mismatches` returns is a fault. */
export interface IntegrityCheck {
  name: string;
  mismatches: Sql;
}

export interface ServerModule {
  routes?: Route[];
  jobs?: JobHandler[];
  checks?: IntegrityCheck[];
}
