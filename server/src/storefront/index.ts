import { Router } from 'express';
import type { Runtime } from '../runtime';

export function createStorefrontRouter(_runtime: Runtime): Router {
  return Router();
}
