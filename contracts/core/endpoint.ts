import type { z } from 'zod';
import type { Permission } from '@persiana/domain/access/permissions';
import type { Topic } from './events';

/**
 * - `public`: no token.
 * - `signedIn`: any token, also before the user has a business.
 * - `member`: any user of a business.
 * - a permission: checked at `input.branchId` when given, otherwise at any branch of the user.
 */
export type Access = 'public' | 'signedIn' | 'member' | Permission;

export interface Endpoint<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
  EndpointAccess extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Express syntax. Each `:name` is taken from the input property of that name. */
  path: string;
  summary: string;
  access: EndpointAccess;
  /**
   * Path parameters plus the query string (GET) or the JSON body. A `commandId` property makes the
   * endpoint idempotent: a repeat returns the first result.
   */
  input: Input;
  output: Output;
  /** The app refetches this read when one of these topics changes. */
  topics?: readonly Topic[];
  /** Input properties that may differ between repeats of one command. */
  idempotencyExclusions?: readonly string[];
  /** Overrides the default limit of 256 kB. */
  maxBodyBytes?: number;
  /** Overrides the app's default timeout of 15 seconds. */
  timeoutMs?: number;
}

/** What a caller sends. */
export type InputOf<E extends Endpoint> = z.input<E['input']>;
/** What a handler receives, after validation and defaults. */
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

export function defineEndpoint<
  Input extends z.ZodObject,
  Output extends z.ZodType,
  EndpointAccess extends Access,
>(endpoint: Endpoint<Input, Output, EndpointAccess>): Endpoint<Input, Output, EndpointAccess> {
  return endpoint;
}

const PATH_PARAMETER = /:(\w+)/g;

export function listPathParameters(endpoint: Endpoint): string[] {
  return (endpoint.path.match(PATH_PARAMETER) ?? []).map((parameter) => parameter.slice(1));
}

/** Splits `input` into URL, query and body, in the shape of an axios request configuration. */
export function buildRequest(endpoint: Endpoint, input: Record<string, unknown>) {
  const pathParameters = listPathParameters(endpoint);
  const url = endpoint.path.replace(PATH_PARAMETER, (_match, name: string) =>
    encodeURIComponent(String(input[name])),
  );
  const payload = Object.fromEntries(
    Object.entries(input).filter(([name]) => !pathParameters.includes(name)),
  );
  const { method } = endpoint;
  return method === 'GET' ? { method, url, params: payload } : { method, url, data: payload };
}
