import type { Router } from 'express';
import type { Sql } from './db/sql';
import type { Route } from './http/route';
import type { JobHandler } from './jobs/job';
import type { Runtime } from './runtime';

/** Recomputes a derived figure from its ledger. Each row that `mismatches` returns is a fault. */
export interface IntegrityCheck {
  name: string;
  mismatches: Sql;
}

export interface ServerModule {
  routes?: Route[];
  /** For what is not a JSON contract: images, signed callbacks and pages for shoppers. */
  createRouter?(runtime: Runtime): Router;
  jobs?: JobHandler[];
  checks?: IntegrityCheck[];
}
