import * as areas from './areas';
import type { Endpoint } from './core/endpoint';

export interface RegisteredEndpoint {
  area: string;
  /** Unique across areas; the OpenAPI operation id. */
  name: string;
  endpoint: Endpoint;
}

export const REGISTERED_ENDPOINTS: RegisteredEndpoint[] = Object.entries<Record<string, Endpoint>>({
  ...areas,
}).flatMap(([exportName, endpoints]) =>
  Object.entries(endpoints).map(([name, endpoint]) => ({
    area: exportName.replace(/Api$/, ''),
    name,
    endpoint,
  })),
);
